import '../../../i18n/i18n';

import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SheetHost } from '../../../components/ui/SheetHost';
import { ToastHost } from '../../../components/ui/ToastHost';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { RootNavigator } from '../components/RootNavigator';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { useIsNight } from '../hooks/useIsNight';
import { useStartup } from '../hooks/useStartup';

export function RootLayout() {
  useDeviceEvents();
  const isReady = useStartup();
  const isNight = useIsNight();
  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider isNight={isNight}>
          <SheetHost>
            <RootNavigator />
          </SheetHost>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
