import { listStops } from '../../../components/slider/sliderStops';
import { removeDuplicates } from '../../../domain/common/statistics';
import { isAfterMidnight } from '../../../domain/records/routine';
import type { LocalTime } from '../../../domain/time/zonedTime';

export type TimeFieldName = 'earliestLeaveTime' | 'latestHomeTime';

/** Hours from the start of the outing's date; 27.5 is 03:30 on the following night. */
const HOUR_BOUNDS = {
  earliestLeaveTime: { min: 5, max: 20 },
  latestHomeTime: { min: 9, max: 27.5 },
};

function toLocalTime(hours: number): LocalTime {
  return `${String(Math.floor(hours) % 24).padStart(2, '0')}:${hours % 1 ? '30' : '00'}`;
}

/** Half hours in the order of the day, with `currentTime`, which may lie between them. */
export function listTimeChoices(name: TimeFieldName, currentTime: LocalTime | null): LocalTime[] {
  const halfHours = listStops(HOUR_BOUNDS[name], 0.5).map(toLocalTime);
  const times = removeDuplicates(currentTime ? [...halfHours, currentTime] : halfHours).sort();
  if (name === 'earliestLeaveTime') return times;
  return [...times.filter((time) => !isAfterMidnight(time)), ...times.filter(isAfterMidnight)];
}
