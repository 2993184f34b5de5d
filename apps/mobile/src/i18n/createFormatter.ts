import type { TFunction } from 'i18next';

import { memoizeByArguments } from '../domain/common/memoize';
import type { Bounds } from '../domain/common/statistics';
import { countDaysBetween, type LocalDate } from '../domain/time/calendar';
import { MINUTE_MS, type Instant } from '../domain/time/instant';
import { getLocalClock, type LocalTime } from '../domain/time/zonedTime';
import { toDisplayValue, type DisplayUnits, type Unit } from '../domain/units/conversion';

export interface FormatterOptions {
  t: TFunction;
  locale: string;
  units: DisplayUnits;
  uses24HourClock: boolean;
  timezone: string;
}

const NO_BREAK_SPACE = '\u00A0';
/** The word joiners keep a range on one line. */
const RANGE_DASH = '\u2060–\u2060';
const MINUTES_PER_DAY = 24 * 60;

const DATE_STYLES = {
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  month: { month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  shortWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Intl calls are slow on Hermes, and a screen formats the same few dates many times.
const getDateFormat = memoizeByArguments(
  (locale: string, style: DateStyle) =>
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

const formatLocalDate = memoizeByArguments((date: LocalDate, locale: string, style: DateStyle) =>
  getDateFormat(locale, style).format(Date.parse(`${date}T12:00:00Z`)),
);

const getDecimalSeparator = memoizeByArguments((locale: string) =>
  new Intl.NumberFormat(locale).format(1.5).charAt(1),
);

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createTimeFormatter({ t, locale, uses24HourClock, timezone }: FormatterOptions) {
  /** `period` is AM or PM on a 12-hour device, and otherwise null. */
  function splitLocalTime(time: LocalTime): { digits: string; period: string | null } {
    if (uses24HourClock) return { digits: time, period: null };
    const hour = Number(time.slice(0, 2));
    const period = t(hour < 12 ? 'common.time.am' : 'common.time.pm');
    return { digits: `${hour % 12 || 12}${time.slice(2)}`, period };
  }

  function formatLocalTime(time: LocalTime): string {
    const { digits, period } = splitLocalTime(time);
    return period ? `${digits}${NO_BREAK_SPACE}${period}` : digits;
  }

  const formatTime = (instant: Instant) => formatLocalTime(getLocalClock(instant, timezone).time);
  const formatDate = (date: LocalDate, style: DateStyle = 'short') =>
    formatLocalDate(date, locale, style);

  function formatDuration(totalMin: number): string {
    const [hours, minutes] = [Math.floor(totalMin / 60), Math.round(totalMin % 60)];
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatLocalTime,
    formatTime,
    formatDate,
    formatDuration,
    splitTime: (instant: Instant) => splitLocalTime(getLocalClock(instant, timezone).time),
    formatTimeRange: (start: Instant, end: Instant) => `${formatTime(start)}–${formatTime(end)}`,
    /** A chart's axis label: "15" or "3 PM", with minutes in a half-hour zone. */
    formatAxisHour: (instant: Instant) => formatTime(instant).replace(':00', ''),
    /** "Today", "Tomorrow", a weekday within the week, or a date; capitalized, as a label. */
    formatDayLabel: (date: LocalDate, today: LocalDate): string => {
      const dayOffset = countDaysBetween(today, date);
      if (dayOffset === 0) return t('common.today');
      if (dayOffset === 1) return t('common.tomorrow');
      return capitalizeText(formatDate(date, dayOffset > 1 && dayOffset < 7 ? 'weekday' : 'short'));
    },
    /** "Updated 7 h ago". */
    formatUpdateAge: (ageMs: number): string => {
      const ageMin = Math.floor(ageMs / MINUTE_MS);
      if (ageMin < 1) return t('common.updated.justNow');
      if (ageMin >= MINUTES_PER_DAY) {
        return t('common.updated.daysAgo', { count: Math.floor(ageMin / MINUTES_PER_DAY) });
      }
      const duration = formatDuration(ageMin < 60 ? ageMin : ageMin - (ageMin % 60));
      return t('common.updated.ago', { duration });
    },
  };
}

/** Each function takes a metric value or range, and shows it in the person's units. */
function createMeasureFormatter({ t, locale, units }: FormatterOptions) {
  function formatNumber(value: number): string {
    return String(value).replace('.', getDecimalSeparator(locale)).replace('-', '−');
  }

  function formatAmount(amount: number | Bounds, unit: Unit, fractionDigits = 0): string {
    const values = typeof amount === 'number' ? [amount] : [amount.min, amount.max];
    const texts = values.map((value) => formatNumber(toDisplayValue(value, unit, fractionDigits)));
    return [...new Set(texts)].join(RANGE_DASH);
  }

  function formatWithUnit(amount: number | Bounds, unit: Unit, fractionDigits = 0): string {
    return `${formatAmount(amount, unit, fractionDigits)}${NO_BREAK_SPACE}${t(`common.unit.${unit}`)}`;
  }

  return {
    formatNumber,
    formatTemperature: (tempC: number | Bounds) => `${formatAmount(tempC, units.temperature)}°`,
    formatWind: (speedKmh: number | Bounds) => formatWithUnit(speedKmh, units.wind),
    /** A wind speed without its unit. */
    formatWindValue: (speedKmh: number | Bounds) => formatAmount(speedKmh, units.wind),
    formatHeight: (heightM: number | Bounds) => formatWithUnit(heightM, units.height, 1),
    formatDistance: (distanceKm: number) =>
      formatWithUnit(distanceKm, units.distance, distanceKm < 10 ? 1 : 0),
    formatPercent: (percent: number) => t('common.percent', { value: Math.round(percent) }),
  };
}

export function createFormatter(options: FormatterOptions) {
  const { t, locale, units, timezone } = options;
  return {
    t,
    locale,
    units,
    timezone,
    ...createTimeFormatter(options),
    ...createMeasureFormatter(options),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
