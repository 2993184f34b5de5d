import { useIsFocused, useLocalSearchParams, useNavigation, useRouter } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { v4 as generateUuid } from 'uuid';

import type { Position } from '../../../domain/map/mercator';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useDraftStore } from '../model/draftStore';
import type { Beach } from '../model/searchResults';
import { buildSetupParams, type SetupPlace, type SetupRequest } from '../model/setupParams';
import { useDevicePosition } from './useDevicePosition';
import { useSearchResults } from './useSearchResults';

export function useBeachSearch(request: SetupRequest) {
  const router = useRouter();
  const navigation = useNavigation();
  const { returnTo } = useLocalSearchParams();
  const [draftId] = useState(() => generateUuid());
  const [text, setText] = useState(request.place.name ?? '');
  const location = useDevicePosition();
  const results = useSearchResults(text, location.position);

  // Saving closes this screen while it is beneath the form, which must not ask.
  const isFocused = useIsFocused();
  const hasDraft = useDraftStore((drafts) => draftId in drafts);
  useDiscardGuard(isFocused && hasDraft);

  function openStep(pathname: '/setup' | '/setup-map', place: SetupPlace) {
    // The second tap of a double tap arrives before the next step has covered this screen.
    if (!navigation.isFocused()) return;
    const routine = request.hasRoutineValues ? request.routine : {};
    Keyboard.dismiss();
    router.push({
      pathname,
      params: { ...buildSetupParams(place, routine, request.date), draftId, returnTo },
    });
  }

  return {
    text,
    setText,
    location,
    results,
    selectBeach: (beach: Beach) => openStep('/setup', { ...beach, beachSourceId: beach.id }),
    openMap: (center: Position | undefined = location.position) =>
      openStep('/setup-map', { lat: center?.lat, lon: center?.lon }),
  };
}
