import { useMemo } from 'react';

import { computePlan, hasWindow } from '../../../domain/plan/computePlan';
import type { Place } from '../../../domain/records/place';
import { DEFAULT_LEAD_MIN } from '../../../domain/records/reminder';
import type { LocalDate } from '../../../domain/time/calendar';
import { useNow } from '../../../services/device/clockStore';
import { useForecast } from '../../../services/forecast/useForecast';
import {
  isSameTarget,
  useNotificationStore,
  useSchedulerStore,
} from '../../../services/reminders/reminderStores';
import { useRecordStore } from '../../../services/storage/recordStore';
import { useRoutine } from '../../selection/hooks/useSelection';
import { getReminderState } from '../model/reminderState';
import { useActiveReminders } from './useActiveReminders';

export interface ReminderProps {
  place: Place;
  date: LocalDate;
}

/** The reminder of `place`, as seen from the plan for `date`. */
export function useReminder({ place, date }: ReminderProps) {
  const placeId = place.id;
  const now = useNow();
  const routine = useRoutine(placeId);
  const forecast = useForecast(place).data;
  const schedulerState = useSchedulerStore();
  const reminder = useActiveReminders().find((active) => active.place.id === placeId);
  const notification = useNotificationStore(({ notifications }) =>
    notifications.find((target) => isSameTarget(target, { placeId, date })),
  );
  const saveReminder = useRecordStore((state) => state.saveReminder);
  // A reminder that is off still holds the lead time for the next one.
  const leadMin = useRecordStore(
    ({ reminders }) => reminders.find((r) => r.placeId === placeId)?.leadMin ?? DEFAULT_LEAD_MIN,
  );
  const hasPlanWindow = useMemo(
    () => !!forecast && hasWindow(computePlan({ place, routine, forecast, date, now })),
    [place, routine, forecast, date, now],
  );

  return {
    isOn: reminder?.date === date,
    hasPlanWindow,
    leadMin,
    state: getReminderState({
      date,
      hasPlanWindow,
      reminder,
      notification,
      now,
      ...schedulerState,
    }),
    setEnabled: (enabled: boolean) => saveReminder({ placeId, enabled, leadMin, date }),
    setLeadMin: (newLeadMin: number) =>
      saveReminder({ placeId, enabled: true, leadMin: newLeadMin, date }),
  };
}
