import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { registerOpenSheet } from './sheetStore';

/** Mounted while a sheet is open. Calls `onClose` on Android's back and on a change of route. */
export function OpenSheetEffects({ onClose }: { onClose: () => void }) {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);

  useEffect(() => registerOpenSheet(), []);

  // A link or a notification can navigate, and the sheet would cover the new screen.
  useEffect(() => {
    if (pathname !== initialPathname) onClose();
  }, [pathname, initialPathname, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return null;
}
