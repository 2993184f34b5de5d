import type { Choice } from '../../../components/ui/ChoiceList';
import { removeDuplicates } from '../../../domain/common/statistics';
import type { Formatter } from '../../../i18n/createFormatter';

const LEAD_MIN_OPTIONS = [0, 5, 10, 15, 30, 45, 60, 90, 120, 180];

export function formatLeadTime({ t, formatDuration }: Formatter, leadMin: number): string {
  if (leadMin === 0) return t('reminders.lead.atLeaveTime');
  return t('reminders.lead.before', { duration: formatDuration(leadMin) });
}

/** Includes `currentLeadMin`, since a synced reminder can hold any whole number of minutes. */
export function listLeadTimeChoices(format: Formatter, currentLeadMin: number): Choice<string>[] {
  return removeDuplicates([...LEAD_MIN_OPTIONS, currentLeadMin])
    .sort((a, b) => a - b)
    .map((leadMin) => ({ value: String(leadMin), label: formatLeadTime(format, leadMin) }));
}
