import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Button } from '../../../components/ui/Button';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { TextField } from '../../../components/ui/TextField';
import { MAX_PLACE_NAME_LENGTH, placeSchema, type Place } from '../../../domain/records/place';
import { useCallOnce } from '../../../hooks/useCallOnce';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useGoBack } from '../../../hooks/useGoBack';
import { useRecordStore } from '../../../services/storage/recordStore';

const nameFormSchema = placeSchema.pick({ name: true });
const ERROR_CODES = ['required', 'tooLong', 'invalidCharacter'] as const;

function RenameForm({ place }: { place: Place }) {
  const { t } = useTranslation();
  const goBack = useGoBack('/places');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: place.name },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const errorCode = ERROR_CODES.find((code) => code === formState.errors.name?.message);

  const saveName = useCallOnce(({ name }: Pick<Place, 'name'>) => {
    if (formState.isDirty) useRecordStore.getState().renamePlace(place.id, name);
    markSaved();
    goBack();
  });

  const submitForm = () => void handleSubmit(saveName)();

  return (
    <ScreenFrame
      title={t('places.rename.action')}
      subtitle={place.name}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
      onPressBack={goBack}
    >
      <EmptyState
        icon={Pencil}
        title={t('places.rename.title')}
        message={t('places.rename.message')}
      >
        <Controller
          control={control}
          name="name"
          render={({ field }) => (
            <TextField
              autoFocus
              selectTextOnFocus
              autoCapitalize="words"
              clearButtonMode="while-editing"
              enterKeyHint="done"
              label={t('places.rename.label')}
              value={field.value}
              error={
                errorCode && t(`places.rename.error.${errorCode}`, { max: MAX_PLACE_NAME_LENGTH })
              }
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
      </EmptyState>
    </ScreenFrame>
  );
}

export function RenamePlaceScreen() {
  const { placeId } = useLocalSearchParams();
  const place = useRecordStore(({ places }) => places.find(({ id }) => id === placeId));
  return place ? <RenameForm key={place.id} place={place} /> : <Redirect href="/places" />;
}
