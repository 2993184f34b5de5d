import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { canAddPlace } from '../../../domain/records/place';
import { idSchema } from '../../../domain/records/validation';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { PlaceLimitNotice } from '../components/PlaceLimitNotice';
import { RoutineStep } from '../components/RoutineStep';
import { SearchStep } from '../components/SearchStep';
import { findReplaceablePlace } from '../model/findReplaceablePlace';
import { parseSetupParams, type SetupRequest } from '../model/setupParams';

function SetupStep({ request, draftId }: { request: SetupRequest; draftId?: string }) {
  const places = useRecordStore((state) => state.places);
  const isSignedIn = useIsSignedIn();
  // Once shown, a step stays: saving reaches the limit, and saving checks it again anyway.
  const [isUnlocked, setIsUnlocked] = useState(draftId !== undefined);
  if (!isUnlocked && canAddPlace(places.length, isSignedIn)) setIsUnlocked(true);

  const { name, lat, lon } = request.place;
  if (!isUnlocked) {
    return (
      <PlaceLimitNotice
        isSignedIn={isSignedIn}
        newPlaceName={name}
        replaceablePlace={findReplaceablePlace(places, isSignedIn)}
        onPressReplace={() => setIsUnlocked(true)}
      />
    );
  }
  if (lat === undefined || lon === undefined) return <SearchStep request={request} />;
  return <RoutineStep request={request} position={{ lat, lon }} draftId={draftId} />;
}

/**
 * Without coordinates this route is the search, and with them the routine form. Choosing a beach
 * pushes it again, so the platform's back gesture returns to the search.
 */
export function SetupScreen() {
  const params = useLocalSearchParams();
  const request = parseSetupParams(params);
  const draftId = idSchema.safeParse(params.draftId).data;
  // A second link changes this screen's parameters, and must fill the form anew.
  return <SetupStep key={JSON.stringify(request)} request={request} draftId={draftId} />;
}
