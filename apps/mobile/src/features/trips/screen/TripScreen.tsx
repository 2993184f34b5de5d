import { Redirect, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsSignedIn } from '../../../services/session/sessionStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { NoPlacesNotice } from '../../places/components/NoPlacesNotice';
import { useSelectedPlace } from '../../selection/hooks/useSelection';
import { TripForm } from '../components/TripForm';

/** Edits the trip of the `tripId` parameter, or adds one. */
export function TripScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack('/trips');
  const isSignedIn = useIsSignedIn();
  const { tripId } = useLocalSearchParams();
  const trip = useRecordStore(({ trips }) => trips.find(({ id }) => id === tripId));
  const selectedPlace = useSelectedPlace();

  if (!isSignedIn) return <Redirect href="/trips" />;
  if (tripId && !trip) {
    return (
      <ScreenFrame title={t('trips.form.editTitle')} onPressBack={goBack}>
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('trips.missing.title')}
          message={t('trips.missing.message')}
        >
          <Button label={t('common.close')} onPress={goBack} />
        </EmptyState>
      </ScreenFrame>
    );
  }
  if (!selectedPlace) {
    return (
      <ScreenFrame title={t('trips.form.newTitle')} onPressBack={goBack}>
        <NoPlacesNotice />
      </ScreenFrame>
    );
  }
  return <TripForm key={trip?.id} trip={trip} defaultPlace={selectedPlace} />;
}
