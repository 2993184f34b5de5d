import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '../../../hooks/useGoBack';

/** Goes back once the screen is obsolete, waiting until no other screen covers it. */
export function useLeaveWhen(isObsolete: boolean) {
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isFocused && isObsolete) leaveScreen();
  }, [isFocused, isObsolete]);
}
