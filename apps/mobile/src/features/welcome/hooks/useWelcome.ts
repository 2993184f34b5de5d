import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';

import { playSelectionHaptic } from '../../../platform/haptics';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { updateSettings } from '../../../services/storage/settingsStore';
import { PANEL_IDS } from '../model/panels';
import { useReplayStore } from '../model/replayStore';

function closeWelcome() {
  updateSettings({ welcomeSeen: true });
  useReplayStore.setState({ isReplaying: false });
}

export function useWelcome() {
  const router = useRouter();
  const pathname = usePathname();
  const isSignedIn = useIsSignedIn();
  const hasPlace = useRecordStore((state) => state.places.length > 0);
  const isReplaying = useReplayStore((state) => state.isReplaying);
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === PANEL_IDS.length - 1;
  const isCoveringLink = !isReplaying && pathname !== '/';
  const leadsToSetup = !hasPlace && !isCoveringLink;

  function selectPanel(index: number) {
    if (index !== panelIndex) playSelectionHaptic();
    setPanelIndex(index);
  }

  function finishWelcome() {
    if (leadsToSetup) router.navigate('/setup');
    closeWelcome();
  }

  function openSignIn() {
    router.navigate('/sign-in');
    closeWelcome();
  }

  // Always handled, or Android's back button would pop the screen under the story.
  const handleBackPress = useEffectEvent(() => {
    if (panelIndex > 0) selectPanel(panelIndex - 1);
    else if (isReplaying) closeWelcome();
    else BackHandler.exitApp();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return {
    panelIndex,
    isLastPanel,
    leadsToSetup,
    canSignIn: !isSignedIn && !isReplaying && pathname !== '/sign-in',
    selectPanel,
    advancePanel: () => (isLastPanel ? finishWelcome() : selectPanel(panelIndex + 1)),
    finishWelcome,
    openSignIn,
  };
}
