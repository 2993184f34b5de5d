import { useMemo } from 'react';

import { useNow } from '../../../services/device/clockStore';
import {
  listActiveReminders,
  type ActiveReminder,
} from '../../../services/reminders/activeReminders';
import { useRecordStore } from '../../../services/storage/recordStore';

export function useActiveReminders(): ActiveReminder[] {
  const places = useRecordStore((state) => state.places);
  const reminders = useRecordStore((state) => state.reminders);
  const now = useNow();
  return useMemo(() => listActiveReminders({ places, reminders }, now), [places, reminders, now]);
}
