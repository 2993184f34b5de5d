import { useMemo } from 'react';

import type { Place } from '../../../domain/records/place';
import { DEFAULT_ROUTINE, type RoutineSettings } from '../../../domain/records/routine';
import type { LocalDate } from '../../../domain/time/calendar';
import { getDefaultDate, listSelectorDates } from '../../../domain/time/dateSelection';
import { toIsoString, type Instant } from '../../../domain/time/instant';
import { getLocalDate } from '../../../domain/time/zonedTime';
import { useNow } from '../../../services/device/clockStore';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useSelectionStore } from '../../../services/storage/selectionStore';

/** The selected place, else the first one. Null while no place is saved. */
export function useSelectedPlace(): Place | null {
  const placeId = useSelectionStore((state) => state.placeId);
  return useRecordStore(
    ({ places }) => places.find(({ id }) => id === placeId) ?? places[0] ?? null,
  );
}

export function useRoutine(placeId: string): RoutineSettings {
  const routine = useRecordStore(({ routines }) => routines.find((r) => r.placeId === placeId));
  return routine ?? DEFAULT_ROUTINE;
}

/** The selected date at `place`. A stored date that has passed gives way to the default. */
export function useSelectedDate(place: Place) {
  const now = useNow();
  const trips = useRecordStore((state) => state.trips);
  const storedDate = useSelectionStore((state) => state.date);
  return useMemo(() => {
    const dates = listSelectorDates(place, trips, now);
    const date = storedDate && dates.includes(storedDate) ? storedDate : getDefaultDate(place, now);
    return { date, dates, today: getLocalDate(now, place.timezone), now };
  }, [place, trips, storedDate, now]);
}

/** The ISO start of the selected hour, or null. A stored hour of a past date is ignored. */
export function useSelectedHour(place: Place): string | null {
  const today = getLocalDate(useNow(), place.timezone);
  return useSelectionStore(({ hour }) =>
    hour && getLocalDate(hour, place.timezone) >= today ? hour : null,
  );
}

/** Keeps the date, so that beaches can be compared on one day. */
export function selectPlace(placeId: string) {
  useSelectionStore.setState({ placeId, hour: null });
}

export function selectDate(place: Place, date: LocalDate) {
  useSelectionStore.setState({ placeId: place.id, date, hour: null });
}

/** Selects an hour, and its date unless `date` says otherwise. */
export function selectHour(
  place: Place,
  hourStart: Instant,
  date: LocalDate = getLocalDate(hourStart, place.timezone),
) {
  useSelectionStore.setState({ placeId: place.id, date, hour: toIsoString(hourStart) });
}
