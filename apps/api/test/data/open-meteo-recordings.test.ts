import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { parseDevEnvironment } from '../../dev/dev-environment.js';
import { isCompleteHour } from '../../src/modules/forecast/forecast-hours.js';
import { OpenMeteoProvider } from '../../src/modules/weather-provider/open-meteo/open-meteo.provider.js';
import { resolveDataPath } from '../support/data-directory.js';
import { replyWithJson } from '../support/open-meteo-stub.js';
import { CARCAVELOS, useOpenMeteoStub } from '../support/provider-fixtures.js';

interface Recording {
  utc_offset_seconds: number;
  hourly: { time: (number | string)[] } & Record<string, unknown[]>;
}

const stub = await useOpenMeteoStub();
const provider = new OpenMeteoProvider(parseDevEnvironment(stub.variables));
const { signal } = new AbortController();

function readRecording<Body = Recording>(name: string): Body {
  return JSON.parse(readFileSync(resolveDataPath('open-meteo', `${name}.json`), 'utf8')) as Body;
}

/** Gives a recording with local time labels the timestamps that the client asks for. */
function convertToUnixTime({ hourly, utc_offset_seconds }: Recording) {
  const time = hourly.time.map((label) => Date.parse(`${label}Z`) / 1000 - utc_offset_seconds);
  return { hourly: { ...hourly, time } };
}

function fetchWeatherFrom(body: unknown, status?: number) {
  stub.handlers.weather = replyWithJson(body, status);
  return provider.fetchWeather(CARCAVELOS, signal);
}

function fetchMarineFrom(body: unknown) {
  stub.handlers.marine = replyWithJson(body);
  return provider.fetchMarine(CARCAVELOS, signal);
}

it('reads instant values from their row and hour totals from the next', async () => {
  const recording = readRecording('forecast-buenos-aires-16d-unixtime-nulls');
  const { hourly } = recording;
  const hours = await fetchWeatherFrom(recording);
  expect(hours).toHaveLength(407);
  hours.forEach((hour, index) =>
    expect(hour).toMatchObject({
      time: new Date(Number(hourly.time[index]) * 1000).toISOString(),
      tempC: hourly.temperature_2m?.[index],
      apparentTempC: hourly.apparent_temperature?.[index],
      windKmh: hourly.wind_speed_10m?.[index],
      windDirDeg: hourly.wind_direction_10m?.[index],
      gustKmh: hourly.wind_gusts_10m?.[index + 1],
      rainPct: hourly.precipitation_probability?.[index + 1],
      uvIndex: hourly.uv_index?.[index + 1],
    }),
  );
});

it("counts the hours past the model's horizon as incomplete", async () => {
  const hours = await fetchWeatherFrom(readRecording('forecast-buenos-aires-16d-unixtime-nulls'));
  expect(hours.filter(isCompleteHour)).toHaveLength(400);
});

it('reads an absent variable as null', async () => {
  const hours = await fetchWeatherFrom(convertToUnixTime(readRecording('forecast-italy-coast-8d')));
  expect(hours[0]).toMatchObject({ tempC: expect.any(Number), uvIndex: null });
});

it('rejects local time labels, which are wrong after a daylight-saving change', async () => {
  await expect(
    fetchWeatherFrom(readRecording('forecast-santa-cruz-10d-dst')),
  ).rejects.toMatchObject({ code: 'INVALID_BODY' });
});

it('reports an error body by its status', async () => {
  await expect(
    fetchWeatherFrom(readRecording('error-coordinate-count'), 400),
  ).rejects.toMatchObject({ code: 'HTTP_400' });
});

it('reads every marine variable', async () => {
  const recording = readRecording('marine-mar-del-plata-8d-unixtime');
  const { hourly } = recording;
  expect(await fetchMarineFrom(recording)).toEqual(
    hourly.time.map((unixSeconds, index) => ({
      time: new Date(Number(unixSeconds) * 1000).toISOString(),
      waveM: hourly.wave_height?.[index],
      wavePeriodS: hourly.wave_period?.[index],
      waterTempC: hourly.sea_surface_temperature?.[index],
      seaLevelM: hourly.sea_level_height_msl?.[index],
    })),
  );
});

it('keeps marine hours that have only a sea level', async () => {
  const hours = await fetchMarineFrom(readRecording('marine-solent-8d-tide-unixtime-gmt'));
  expect(hours).toHaveLength(192);
  expect(hours[0]).toMatchObject({ seaLevelM: expect.any(Number), waveM: null });
});

it('rejects two locations in answer to one point', async () => {
  await expect(
    fetchMarineFrom(readRecording('marine-san-diego-2-locations-unixtime-gmt')),
  ).rejects.toMatchObject({ code: 'INVALID_BODY' });
});

it('returns wind series in request order, also where points share a cell', async () => {
  const locations = readRecording<Recording[]>('forecast-barcelona-9-locations-dst');
  stub.handlers.weather = replyWithJson(locations.map(convertToUnixTime));
  const series = await provider.fetchWind(
    locations.map(() => CARCAVELOS),
    signal,
  );
  expect(series.map((hours) => hours.map(({ windKmh }) => windKmh))).toEqual(
    locations.map(({ hourly }) => hourly.wind_speed_10m?.slice(0, -1)),
  );
});
