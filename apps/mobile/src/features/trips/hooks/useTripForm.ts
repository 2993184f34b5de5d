import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../../domain/records/place';
import {
  countTripDays,
  MAX_TRIP_DAYS,
  tripDatesSchema,
  type Trip,
} from '../../../domain/records/trip';
import { idSchema } from '../../../domain/records/validation';
import { addDays, type LocalDate } from '../../../domain/time/calendar';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useCallOnce } from '../../../hooks/useCallOnce';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useGoBack } from '../../../hooks/useGoBack';
import { playSuccessHaptic } from '../../../platform/haptics';
import { useNow } from '../../../services/device/clockStore';
import { useAdapters } from '../../../services/ServicesProvider';
import { useRecordStore } from '../../../services/storage/recordStore';
import { adjustEndDate } from '../model/tripSchedule';

const tripFormSchema = tripDatesSchema.safeExtend({ placeId: idSchema });
const ERROR_CODES = ['endBeforeStart', 'tripTooLong'] as const;
const DEFAULT_TRIP_DAYS = 7;
const EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** Edits `trip`, or without one creates a trip to `defaultPlace` that starts tomorrow. */
export function useTripForm(trip: Trip | undefined, defaultPlace: Place) {
  const { t } = useTranslation();
  const { requestConfirmation } = useAdapters();
  const goBack = useGoBack('/trips');
  const now = useNow();
  const places = useRecordStore((state) => state.places);
  const defaultToday = getLocalDate(now, defaultPlace.timezone);
  const { control, formState, setValue, handleSubmit } = useForm({
    resolver: zodResolver(tripFormSchema),
    defaultValues: {
      placeId: trip?.placeId ?? defaultPlace.id,
      startDate: trip?.startDate ?? addDays(defaultToday, 1),
      endDate: trip?.endDate ?? addDays(defaultToday, DEFAULT_TRIP_DAYS),
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const [placeId, startDate, endDate] = useWatch({
    control,
    name: ['placeId', 'startDate', 'endDate'],
  });
  const dates = { startDate, endDate };
  // A sync can delete the chosen place while the form is open.
  const place = places.find(({ id }) => id === placeId) ?? defaultPlace;
  const errorCode = ERROR_CODES.find((code) => code === formState.errors.endDate?.message);

  // Place setup returns to this form with the id of the place that it added.
  const addedPlaceId = idSchema.safeParse(useLocalSearchParams().placeId).data;
  useEffect(() => {
    if (addedPlaceId) setValue('placeId', addedPlaceId, EDIT_OPTIONS);
  }, [addedPlaceId, setValue]);

  function closeForm() {
    markSaved();
    goBack();
  }

  const saveTrip = useCallOnce(() => {
    // Saving an unchanged trip would overwrite a newer edit from another device.
    if (!trip || formState.isDirty) {
      useRecordStore.getState().saveTrip({ ...dates, id: trip?.id, placeId: place.id });
    }
    playSuccessHaptic();
    closeForm();
  });

  async function requestDeletion(tripId: string) {
    const isConfirmed = await requestConfirmation({
      title: t('trips.delete.title'),
      message: t('trips.delete.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    closeForm();
    useRecordStore.getState().deleteTrip(tripId);
  }

  return {
    places,
    place,
    dates,
    today: getLocalDate(now, place.timezone),
    error:
      errorCode &&
      t(`trips.form.error.${errorCode}`, { max: MAX_TRIP_DAYS, dayCount: countTripDays(dates) }),
    setPlaceId: (id: string) => setValue('placeId', id, EDIT_OPTIONS),
    setStartDate: (date: LocalDate) => {
      setValue('startDate', date, EDIT_OPTIONS);
      setValue('endDate', adjustEndDate(dates, date), EDIT_OPTIONS);
    },
    setEndDate: (date: LocalDate) => setValue('endDate', date, EDIT_OPTIONS),
    submitForm: () => void handleSubmit(saveTrip)(),
    requestDeletion,
    goBack,
  };
}
