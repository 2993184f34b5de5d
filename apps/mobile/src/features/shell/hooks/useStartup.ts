import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { pruneResponseCache } from '../../../services/forecast/responseCache';
import { useAdapters } from '../../../services/ServicesProvider';
import { restoreSession } from '../../../services/session/sessionPersistence';
import { loadStores } from '../../../services/storage/loadStores';
import { useRecordStore } from '../../../services/storage/recordStore';
import { fontAssets } from '../../../theme/fonts';

void SplashScreen.preventAutoHideAsync();

/**
 * Loads fonts and stored data behind the splash screen. True once the app can render. Throws to the
 * error boundary when the stored data cannot be read.
 */
export function useStartup(): boolean {
  const { fileCache, secureStore } = useAdapters();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const [loadError, setLoadError] = useState<Error | null>(null);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void loadStores().then(async () => {
      await restoreSession(secureStore);
      setAreStoresLoaded(true);
      pruneResponseCache(fileCache, useRecordStore.getState().places);
    }, setLoadError);
  }, [fileCache, secureStore]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (loadError) throw loadError;
  return isReady;
}
