import { limitGoodHours } from '../../../test/builders';
import { buildScenario, formatTime, TROMSO, type Scenario } from '../../../test/planning';
import { computePlan } from './computePlan';
import { describePlan } from './outingDetails';

function describeScenario(scenario: Scenario) {
  const input = buildScenario(scenario);
  return describePlan(input, computePlan(input));
}

const overrideHour: Scenario['overrideHour'] = ({ hour }) => ({ tempC: 11 + hour });

test('conditions cover the hours of the window', () => {
  expect(describeScenario({ overrideHour }).conditions?.tempC).toMatchObject({ min: 18, max: 19 });
});

test('without a window, conditions cover the reachable daylight', () => {
  const details = describeScenario({ overrideHour, nowTime: '12:00', routine: { windMaxKmh: 1 } });
  expect(details.conditions?.tempC).toMatchObject({ min: 24, max: 31 });
});

test('after sunset, conditions cover the whole daylight', () => {
  const { conditions } = describeScenario({ overrideHour, nowTime: '22:00' });
  expect(conditions?.tempC).toMatchObject({ min: 18, max: 31 });
});

test('in polar night, conditions cover the whole date', () => {
  const { conditions } = describeScenario({ overrideHour, location: TROMSO, date: '2027-12-21' });
  expect(conditions?.tempC).toMatchObject({ min: 11, max: 34 });
});

test('without a forecast there are no conditions and confidence is unknown', () => {
  expect(describeScenario({ hours: [] })).toMatchObject({
    conditions: null,
    confidence: { level: 'unknown' },
  });
});

test('names the tide extreme in the window', () => {
  const { tide } = describeScenario({ routine: { tidePref: 'nearLow' } });
  expect([tide?.extreme?.type, formatTime(tide?.extreme?.timeMs ?? null)]).toEqual([
    'low',
    '11:20',
  ]);
});

test('gives only the tide direction far from an extreme', () => {
  expect(describeScenario({}).tide).toEqual({ direction: 'falling', extreme: null });
});

test('cautions come only from the hours of the window', () => {
  const { cautions } = describeScenario({
    overrideHour: ({ hour }) => (hour === 8 ? { waveM: 2.4 } : { uvIndex: hour > 8 ? 9 : 2 }),
  });
  expect(cautions).toEqual([{ kind: 'highWaves', value: 2.4 }]);
});

test('a limit whose data is missing is unchecked and lowers confidence', () => {
  const scenario = { routine: { maxWaveM: 1 }, overrideHour: () => ({ waveM: null }) };
  expect(describeScenario(scenario)).toMatchObject({
    uncheckedFactors: ['wave'],
    confidence: { level: 'medium', reasons: ['uncheckedLimit'] },
  });
});

test.each([
  [{ overrideHour: limitGoodHours([9, 10]) }, 'tooWindy'],
  [{ routine: { latestHomeTime: '09:00' } }, 'homeTooLate'],
  [{ nowTime: '19:15' }, 'afterSunset'],
])('names what ends a partial window (%#)', (scenario, expected) => {
  expect(describeScenario(scenario).endReasons).toEqual([expected]);
});
