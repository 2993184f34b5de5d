import { buildForecastHour, buildRoutine, buildTideSource, TEST_NOW } from '../../../test/builders';
import type { ForecastHour } from '../forecast/types';
import type { TidePreference } from '../records/routine';
import { assessConfidence } from './confidence';

/** Assesses one ordinary hour and one with `values`, at a place with a low-confidence tide. */
function assessHours(values: Partial<ForecastHour>, tidePref: TidePreference = 'any') {
  return assessConfidence({
    hours: [buildForecastHour(), buildForecastHour(values)],
    routine: buildRoutine({ tidePref }),
    tideSource: buildTideSource({ confidence: 'low' }),
    now: TEST_NOW,
  });
}

const SIX_HOURS_AGO = '2027-06-12T01:05:00.000Z';
const STALE_ISSUED_AT = '2027-06-12T01:04:59.000Z';

test.each(['high', 'medium', 'low', 'unknown'] as const)(
  'starts from the least certain hour: %s',
  (confidence) => {
    const expected = { level: confidence, leadTimeLevel: confidence, reasons: [] };
    expect(assessHours({ confidence })).toEqual(expected);
  },
);

test.each([
  ['stale', { issuedAt: STALE_ISSUED_AT }, 'any'],
  ['missingRain', { rainPct: null }, 'any'],
  ['lowConfidenceTide', {}, 'rising'],
] as const)('%s lowers it by one level', (reason, values, tidePref) => {
  expect(assessHours(values, tidePref)).toMatchObject({ level: 'medium', reasons: [reason] });
});

test('data exactly six hours old is not stale', () => {
  expect(assessHours({ issuedAt: SIX_HOURS_AGO }).level).toBe('high');
});

test('reasons add up and stop at low', () => {
  expect(assessHours({ issuedAt: STALE_ISSUED_AT, rainPct: null }, 'rising').level).toBe('low');
});

test('missing data for an unset limit does not lower it', () => {
  expect(assessHours({ waveM: null, gustKmh: null, uvIndex: null }).level).toBe('high');
});
