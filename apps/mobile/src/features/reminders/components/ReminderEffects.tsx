import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { useReminderReconciliation } from '../hooks/useReminderReconciliation';

/** A component of its own, so that the clock and forecasts do not render the navigator again. */
export function ReminderEffects() {
  useReminderReconciliation();
  useNotificationTaps();
  return null;
}
