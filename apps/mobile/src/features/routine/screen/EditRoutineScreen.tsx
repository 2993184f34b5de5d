import { useLocalSearchParams } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import type { Place } from '../../../domain/records/place';
import type { RoutineSettings } from '../../../domain/records/routine';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useRoutine } from '../../selection/hooks/useSelection';
import { RoutineForm } from '../components/RoutineForm';
import { useRoutineForm } from '../hooks/useRoutineForm';

function RoutineEditor({ place }: { place: Place }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const state = useRoutineForm(place, useRoutine(place.id));
  const { isDirty } = state.form.formState;
  const markSaved = useDiscardGuard(isDirty);

  function saveRoutine(routine: RoutineSettings): boolean {
    // Saving an unchanged form would overwrite a newer edit from another device.
    if (isDirty) useRecordStore.getState().saveRoutine(place.id, routine);
    markSaved();
    goBack();
    return true;
  }

  return (
    <RoutineForm
      state={state}
      subtitle={place.name}
      saveButton={{ label: t('routine.save') }}
      onPressSave={() => void state.submitRoutine(saveRoutine)}
      onPressBack={goBack}
    />
  );
}

export function EditRoutineScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { placeId } = useLocalSearchParams();
  const place = useRecordStore(({ places }) => places.find(({ id }) => id === placeId));
  if (place) return <RoutineEditor key={place.id} place={place} />;
  return (
    <ScreenFrame title={t('routine.title')} onPressBack={goBack}>
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title={t('routine.missing.title')}
        message={t('routine.missing.message')}
      >
        <Button label={t('common.close')} onPress={goBack} />
      </EmptyState>
    </ScreenFrame>
  );
}
