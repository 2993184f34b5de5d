import type { Confidence } from '../../common/schemas/confidence.schema.js';
import { DAY_MS, floorToPeriod, HOUR_MS } from '../../common/time/durations.js';
import type { TimeRange } from '../tides/prediction/tide-curve.js';
import type { MarineHour, WeatherHour } from '../weather-provider/weather-provider.js';
import type { ForecastHour } from './forecast.schemas.js';

type CompleteWeatherHour = WeatherHour & { tempC: number; windKmh: number; windDirDeg: number };

export function isCompleteHour(hour: WeatherHour): hour is CompleteWeatherHour {
  return hour.tempC !== null && hour.windKmh !== null && hour.windDirDeg !== null;
}

/**
 * Covers, in any zone, today's date, the next six and 48 hours from the start of the last. The
 * extra hours allow for a 25-hour day, a half-hour offset and the hour that a response is cached.
 */
export function getCoveredRange(now: Date): TimeRange {
  const hourStartMs = floorToPeriod(now.getTime(), HOUR_MS);
  return {
    start: new Date(hourStartMs - DAY_MS - HOUR_MS),
    end: new Date(hourStartMs + 8 * DAY_MS + 3 * HOUR_MS),
  };
}

function getLeadTimeConfidence(leadTimeMs: number): Confidence {
  if (leadTimeMs <= 2 * DAY_MS) return 'high';
  return leadTimeMs <= 5 * DAY_MS ? 'medium' : 'low';
}

interface ForecastHoursInput {
  weatherHours: WeatherHour[];
  marineHours: MarineHour[];
  range: TimeRange;
  source: string;
  issuedAt: Date;
}

export function buildForecastHours(input: ForecastHoursInput): ForecastHour[] {
  const { weatherHours, marineHours, range, source, issuedAt } = input;
  const marineHoursByTime = new Map(marineHours.map((hour) => [hour.time, hour]));
  return weatherHours
    .filter(isCompleteHour)
    .filter(({ time }) => new Date(time) >= range.start && new Date(time) < range.end)
    .map((hour) => {
      const marineHour = marineHoursByTime.get(hour.time);
      return {
        ...hour,
        waveM: marineHour?.waveM ?? null,
        wavePeriodS: marineHour?.wavePeriodS ?? null,
        waterTempC: marineHour?.waterTempC ?? null,
        source,
        issuedAt: issuedAt.toISOString(),
        confidence: getLeadTimeConfidence(Date.parse(hour.time) - issuedAt.getTime()),
      };
    });
}
