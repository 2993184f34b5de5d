import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useIsNight } from '../src/features/shell/hooks/useIsNight';
import { SandglassApp } from '../src/SandglassApp';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { DevPanel } from './components/DevPanel';
import { previewAdapters } from './previewAdapters';
import { ConfirmationDialog } from './standIns/ConfirmationDialog';
import { NotificationBanner } from './standIns/NotificationBanner';
import { ShareDialog } from './standIns/ShareDialog';

/** A component of its own: rendering `SandglassApp` again would remount every route. */
function PreviewOverlays() {
  return (
    <SafeAreaProvider style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
      <ThemeProvider isNight={useIsNight()}>
        <DevPanel />
        <NotificationBanner />
        <ConfirmationDialog />
        <ShareDialog />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

/** The app with browser stand-ins, under the overlays that replace the phone's own. */
export function PreviewApp() {
  return (
    <>
      <SandglassApp adapters={previewAdapters} />
      <PreviewOverlays />
    </>
  );
}
