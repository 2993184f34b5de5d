import { describe, expect, it } from 'vitest';
import { parseDevEnvironment } from '../../dev/dev-environment.js';
import { OpenMeteoProvider } from '../../src/modules/weather-provider/open-meteo/open-meteo.provider.js';
import { WIND_HOUR_COUNT } from '../../src/modules/weather-provider/weather-provider.js';
import { replyWithJson, replyWithValues } from '../support/open-meteo-stub.js';
import {
  CARCAVELOS,
  MADRID,
  useFrozenClock,
  useOpenMeteoStub,
} from '../support/provider-fixtures.js';

const stub = await useOpenMeteoStub();
useFrozenClock('2027-07-01T09:20:00.000Z');

const provider = new OpenMeteoProvider(parseDevEnvironment(stub.variables));
const { signal } = new AbortController();
const fetchWeather = () => provider.fetchWeather(CARCAVELOS, signal);
const fetchMarine = () => provider.fetchMarine(CARCAVELOS, signal);

describe('requests', () => {
  it('asks for UTC timestamps', async () => {
    await fetchWeather();
    expect(Object.fromEntries(stub.requests[0]?.query ?? [])).toMatchObject({
      latitude: '38.679',
      longitude: '-9.336',
      timezone: 'GMT',
      timeformat: 'unixtime',
    });
  });

  it('sends the API key in a header', async () => {
    const environment = parseDevEnvironment({ ...stub.variables, OPEN_METEO_API_KEY: 'key' });
    await new OpenMeteoProvider(environment).fetchMarine(CARCAVELOS, signal);
    expect(stub.requests[0]?.headers['x-api-key']).toBe('key');
  });

  it('asks for the nearest cells of all wind points in one request', async () => {
    const series = await provider.fetchWind([CARCAVELOS, MADRID], signal);
    expect(stub.requests.map(({ query }) => query.get('cell_selection'))).toEqual(['nearest']);
    expect(series.map(({ length }) => length)).toEqual([WIND_HOUR_COUNT, WIND_HOUR_COUNT]);
  });
});

describe('values', () => {
  it('moves preceding-hour values to the hour that they describe', async () => {
    stub.handlers.weather = replyWithValues((_variable, hourIndex) => hourIndex);
    expect((await fetchWeather())[5]).toMatchObject({
      time: '2027-06-29T05:00:00.000Z',
      tempC: 5,
      apparentTempC: 5,
      windKmh: 5,
      windDirDeg: 5,
      gustKmh: 6,
      rainPct: 6,
      uvIndex: 6,
    });
  });

  it.each([
    { rowCodes: [1, 3], expectedCode: 1 },
    { rowCodes: [3, 95], expectedCode: 95 },
    { rowCodes: [95, 2], expectedCode: 2 },
    { rowCodes: [61, 80], expectedCode: 80 },
    { rowCodes: [95, null], expectedCode: null },
  ])('reads the codes $rowCodes around an hour as $expectedCode', async (example) => {
    stub.handlers.weather = replyWithValues((_variable, index) => example.rowCodes[index] ?? null);
    expect((await fetchWeather())[0]?.weatherCode).toBe(example.expectedCode);
  });

  it('keeps a missing value null', async () => {
    stub.handlers.weather = replyWithValues((variable) => (variable === 'uv_index' ? null : 0));
    expect((await fetchWeather())[0]).toMatchObject({ uvIndex: null, rainPct: 0 });
  });

  it.each([
    ['null arrays', replyWithValues(() => null)],
    [
      'a 400',
      replyWithJson({ error: true, reason: 'No data is available for this location' }, 400),
    ],
  ])('returns no marine hour when an inland point gets %s', async (_name, handler) => {
    stub.handlers.marine = handler;
    expect(await fetchMarine()).toEqual([]);
  });
});

describe('failures', () => {
  it('does not take another 400 for an inland point', async () => {
    stub.handlers.marine = replyWithJson({ error: true, reason: 'Invalid API key' }, 400);
    await expect(fetchMarine()).rejects.toMatchObject({ code: 'HTTP_400' });
  });

  it.each([
    ['120', new Date('2027-07-01T09:22:00Z')],
    ['Thu, 01 Jul 2027 10:00:00 GMT', new Date('2027-07-01T10:00:00Z')],
    ['99999999999999999999', new Date('2027-07-02T09:20:00Z')],
    ['soon', undefined],
  ])('reads Retry-After: %s', async (header, retryAt) => {
    stub.handlers.weather = replyWithJson({ error: true }, 429, { 'Retry-After': header });
    await expect(fetchWeather()).rejects.toMatchObject({ code: 'HTTP_429', retryAt });
  });

  it.each([
    ['no hourly object', {}],
    ['local time labels', { hourly: { time: ['2027-07-01T00:00'] } }],
    ['a short series', { hourly: { time: [0, 3600], temperature_2m: [20] } }],
    ['a text value', { hourly: { time: [0], temperature_2m: ['warm'] } }],
    ['no location', []],
  ])('rejects a body with %s', async (_name, body) => {
    stub.handlers.weather = replyWithJson(body);
    await expect(fetchWeather()).rejects.toMatchObject({ code: 'INVALID_BODY' });
  });
});
