import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useAutoSync } from '../../../services/sync/useAutoSync';
import { useTheme } from '../../../theme/ThemeProvider';
import { ReminderEffects } from '../../reminders/components/ReminderEffects';
import { WelcomeGate } from '../../welcome/components/WelcomeGate';

/** Mounts once the stores are loaded, so app-wide hooks that read them belong here. */
export function RootNavigator() {
  const { colors, isNight } = useTheme();
  useAutoSync();

  // The window's own colour shows during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={isNight ? 'light' : 'dark'} />
      <WelcomeGate>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </WelcomeGate>
      <ReminderEffects />
    </>
  );
}
