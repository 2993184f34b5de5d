import fc from 'fast-check';

import { generatePlanInput, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildTideSource, limitGoodHours } from '../../../test/builders';
import { buildScenario, type Scenario } from '../../../test/planning';
import { routineSettingsSchema } from '../records/routine';
import { convertToMetric, getDisplayUnits, UNIT_SYSTEMS, WIND_UNITS } from '../units/conversion';
import { computePlan } from './computePlan';
import { applyRoutineChanges, suggestRoutineChanges } from './suggestions';

function listChanges(scenario: Scenario, units = getDisplayUnits('metric')) {
  return suggestRoutineChanges(buildScenario(scenario), units).map(({ changes }) => changes);
}

test('suggests the wind limit that the calmest span needs', () => {
  const changes = listChanges({
    overrideHour: ({ hour }) => ({ windKmh: hour === 15 || hour === 16 ? 27.2 : 40 }),
  });
  expect(changes).toEqual([
    [{ field: 'windMaxKmh', value: 28, displayValue: 28, displayDelta: 3 }],
  ]);
});

test('suggests whole values in the display unit', () => {
  const changes = listChanges({ overrideHour: () => ({ tempC: 16 }) }, getDisplayUnits('imperial'));
  const value = convertToMetric(60, 'fahrenheit');
  expect(changes).toEqual([[{ field: 'tempMinC', value, displayValue: 60, displayDelta: 4 }]]);
});

test('suggests the longest stay that fits', () => {
  const [first] = listChanges({ routine: { stayMin: 150 }, overrideHour: limitGoodHours([9, 11]) });
  expect(first).toMatchObject([{ field: 'stayMin', value: 120 }]);
});

test('suggests a later home time', () => {
  const changes = listChanges({ routine: { latestHomeTime: '07:45' } });
  expect(changes).toEqual([[{ field: 'latestHomeTime', value: '09:30' }]]);
});

test('suggests any tide when the tide is unavailable', () => {
  const changes = listChanges({
    routine: { tidePref: 'rising' },
    tideSource: buildTideSource({ kind: 'unavailable' }),
    tidePoints: [],
  });
  expect(changes).toEqual([[{ field: 'tidePref', value: 'any' }]]);
});

test('combines changes when no single one is enough', () => {
  const changes = listChanges({ overrideHour: () => ({ tempC: 17, rainPct: 40 }) });
  expect(changes).toMatchObject([[{ field: 'tempMinC' }, { field: 'maxRainPct' }]]);
});

test('orders alternatives from the smallest change', () => {
  const changes = listChanges({
    overrideHour: ({ hour }) => (hour < 14 ? { tempC: 10 } : { windKmh: 26 }),
  });
  expect(changes).toMatchObject([[{ field: 'windMaxKmh' }], [{ field: 'tempMinC' }]]);
});

test.each<[string, Scenario]>([
  ['the plan is ok', {}],
  ['daylight is over', { nowTime: '22:00' }],
  ['there are thunderstorms', { overrideHour: () => ({ weatherCode: 95, rainPct: 90 }) }],
  ['gusts exceed the limit', { routine: { maxGustKmh: 10 } }],
  ['waves exceed the limit', { routine: { maxWaveM: 0.5 } }],
  ['UV exceeds the limit', { routine: { maxUvIndex: 3 } }],
  ['the wind direction is wrong', { routine: { windDirections: ['S'] } }],
  ['the value is outside the bounds', { overrideHour: () => ({ windKmh: 81 }) }],
  ['the forecast is missing', { hours: [] }],
])('suggests nothing when %s', (_description, scenario) => {
  expect(listChanges(scenario)).toEqual([]);
});

test('each suggestion, once applied, gives a valid routine and an ok plan', () => {
  let suggestionCount = 0;
  const unitsArbitrary = fc
    .tuple(fc.constantFrom(...UNIT_SYSTEMS), fc.constantFrom(...WIND_UNITS))
    .map(([system, windUnit]) => getDisplayUnits(system, windUnit));
  const property = fc.property(generatePlanInput(), unitsArbitrary, (input, units) => {
    for (const { changes } of suggestRoutineChanges(input, units)) {
      const routine = routineSettingsSchema.parse(applyRoutineChanges(input.routine, changes));
      expect(computePlan({ ...input, routine }).status).toBe('ok');
      suggestionCount++;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
  expect(suggestionCount).toBeGreaterThan(50);
});
