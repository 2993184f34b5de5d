import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { useScreenLayout } from '../../../components/ui/useScreenLayout';
import { i18n } from '../../../i18n/i18n';
import { useSettingsStore } from '../../../services/storage/settingsStore';
import { ThemeProvider, useTheme } from '../../../theme/ThemeProvider';
import { size } from '../../../theme/tokens';

interface ErrorScreenProps {
  onPressRetry: () => void;
}

function ErrorContent({ onPressRetry }: ErrorScreenProps) {
  const { colors, isNight } = useTheme();
  const { insets, getSidePadding } = useScreenLayout();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: getSidePadding(size.twoColumnMax),
  };
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, padding]}
    >
      <StatusBar style={isNight ? 'light' : 'dark'} />
      <EmptyState
        icon={LifeBuoy}
        tone="warning"
        weather="thunderstorm"
        title={i18n.t('errorScreens.crash.title')}
        message={i18n.t('errorScreens.crash.message')}
      >
        <Button label={i18n.t('errorScreens.crash.action')} onPress={onPressRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces the whole app, so it brings its own providers and reads no place or forecast. */
export function ErrorScreen({ onPressRetry }: ErrorScreenProps) {
  const theme = useSettingsStore((state) => state.theme);
  const systemScheme = useColorScheme();

  // An error during startup would otherwise stay behind the splash screen.
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider isNight={theme === 'auto' ? systemScheme === 'dark' : theme === 'night'}>
        <ErrorContent onPressRetry={onPressRetry} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
