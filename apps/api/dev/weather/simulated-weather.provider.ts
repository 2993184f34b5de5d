import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { DAY_MS, floorToPeriod, HOUR_MS } from '../../src/common/time/durations.js';
import { isSeaWithin } from '../../src/modules/tides/coast/exposure.js';
import { ProviderError } from '../../src/modules/weather-provider/provider-error.js';
import {
  WIND_HOUR_COUNT,
  type MarineHour,
  type WeatherHour,
  type WeatherProvider,
  type WindHour,
} from '../../src/modules/weather-provider/weather-provider.js';
import { getCycleProfile, STORM } from './day-profiles.js';
import { simulateMarineHour, simulateWeatherHour, type ProfileSelector } from './simulate-hour.js';

export const SCENARIOS = ['normal', 'storm', 'providerDown', 'slow', 'missingValues'] as const;
export type Scenario = (typeof SCENARIOS)[number];

const SLOW_RESPONSE_MS = 3000;
/** As far as the real provider looks for a sea cell. */
const SEA_SEARCH_RADIUS_KM = 18;
/** In the `missingValues` scenario, the forecast ends this early. */
const SHORT_HORIZON_MS = 4 * DAY_MS;

function listHourTimes(startMs: number, hourCount: number): number[] {
  return Array.from({ length: hourCount }, (_, index) => startMs + index * HOUR_MS);
}

function listForecastTimes(): number[] {
  return listHourTimes(floorToPeriod(Date.now(), DAY_MS) - 2 * DAY_MS, 12 * 24);
}

/** Weather as a pure function of the point, the hour and the selected scenario. */
export class SimulatedWeatherProvider implements WeatherProvider {
  readonly name = 'Simulated weather';
  readonly simulated = true;
  readonly weatherAttribution = { text: 'Simulated weather', url: 'https://example.com/' };
  readonly marineAttribution = { text: 'Simulated sea state', url: 'https://example.com/' };
  cacheNamespace = `simulated-${randomUUID()}`;
  private scenario: Scenario = 'normal';

  getScenario(): Scenario {
    return this.scenario;
  }

  /** A new cache namespace makes the next request miss every cache. */
  setScenario(scenario: Scenario): void {
    this.scenario = scenario;
    this.cacheNamespace = `simulated-${randomUUID()}`;
  }

  async fetchWeather(point: Coordinates, signal: AbortSignal): Promise<WeatherHour[]> {
    await this.simulateTransport(signal);
    const hours = listForecastTimes().map((timeMs) => this.simulateHour(point, timeMs));
    if (this.scenario !== 'missingValues') return hours;
    return hours.filter(({ time }) => Date.parse(time) < Date.now() + SHORT_HORIZON_MS);
  }

  async fetchMarine(point: Coordinates, signal: AbortSignal): Promise<MarineHour[]> {
    await this.simulateTransport(signal);
    if (!isSeaWithin(point, SEA_SEARCH_RADIUS_KM)) return [];
    const hours = listForecastTimes().map((timeMs) =>
      simulateMarineHour(point, timeMs, this.selectProfile),
    );
    if (this.scenario !== 'missingValues') return hours;
    return hours.map((hour) => ({ ...hour, waveM: null, wavePeriodS: null, waterTempC: null }));
  }

  async fetchWind(points: Coordinates[], signal: AbortSignal): Promise<WindHour[][]> {
    await this.simulateTransport(signal);
    const times = listHourTimes(floorToPeriod(Date.now(), HOUR_MS), WIND_HOUR_COUNT);
    return points.map((point) => times.map((timeMs) => this.simulateHour(point, timeMs)));
  }

  private readonly selectProfile: ProfileSelector = (dayIndex) =>
    this.scenario === 'storm' ? STORM : getCycleProfile(dayIndex);

  private simulateHour(point: Coordinates, timeMs: number): WeatherHour {
    const hour = simulateWeatherHour(point, timeMs, this.selectProfile);
    if (this.scenario !== 'missingValues') return hour;
    return {
      ...hour,
      apparentTempC: null,
      gustKmh: null,
      rainPct: null,
      weatherCode: null,
      uvIndex: null,
    };
  }

  private async simulateTransport(signal: AbortSignal): Promise<void> {
    if (this.scenario === 'providerDown') throw new ProviderError('HTTP_503');
    if (this.scenario === 'slow') await delay(SLOW_RESPONSE_MS, undefined, { signal });
  }
}
