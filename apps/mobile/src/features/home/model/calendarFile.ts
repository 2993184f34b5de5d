import { ICalCalendar } from 'ical-generator';

import type { WindowPlan } from '../../../domain/plan/types';
import type { Place } from '../../../domain/records/place';
import type { Formatter } from '../../../i18n/createFormatter';
import type { SharedFile } from '../../../platform/fileSharing';

/** One event from leaving to being home. Its id is stable, so a second import updates it. */
export function buildCalendarFile(place: Place, plan: WindowPlan, format: Formatter): SharedFile {
  const { t, formatTime } = format;
  const outing = t('home.details.calendarDescription', {
    leaveTime: formatTime(plan.leaveAt),
    range: format.formatTimeRange(plan.windowStart, plan.windowEnd),
    homeTime: formatTime(plan.homeAt),
  });
  const calendar = new ICalCalendar({ prodId: { company: 'Sandglass', product: 'Sandglass' } });
  calendar.createEvent({
    id: `${place.id}-${plan.date}@sandglass`,
    start: new Date(plan.leaveAt),
    end: new Date(plan.homeAt),
    summary: t('home.details.calendarTitle', { name: place.name }),
    description: `${outing}\n\n${t('weather.disclaimer')}`,
    location: { title: place.name, geo: { lat: place.lat, lon: place.lon } },
  });
  return {
    name: `sandglass-${plan.date}.ics`,
    text: calendar.toString(),
    mimeType: 'text/calendar',
    uniformTypeId: 'com.apple.ical.ics',
  };
}
