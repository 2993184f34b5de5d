import { buildTideSource, limitGoodHours } from '../../../test/builders';
import { buildScenario, type Scenario } from '../../../test/planning';
import type { Factor } from './factors';
import { buildTimeline } from './timeline';

const SYMBOLS = { pass: '#', fail: '.', unchecked: '?' };

function formatLane(scenario: Scenario, factor: Factor) {
  const lane = buildTimeline(buildScenario(scenario)).lanes.find((item) => item.factor === factor);
  return lane?.statuses.map((status) => SYMBOLS[status]).join('');
}

test.each([
  ['daylight', {}, '.......##############...'],
  ['wind', { overrideHour: limitGoodHours([9, 14]) }, '.........#####..........'],
  ['latestHome', { routine: { latestHomeTime: '13:00' } }, '#############...........'],
] as const)('the %s lane has one status per hour', (factor, scenario, expected) => {
  expect(formatLane(scenario, factor)).toBe(expected);
});

test('a missing hour is unchecked in a weather lane', () => {
  const scenario: Scenario = { overrideHour: ({ hour }) => (hour === 2 ? null : {}) };
  expect(formatLane(scenario, 'temperature')).toBe('##?#####################');
});

test('an unset limit has no lane', () => {
  expect(formatLane({}, 'uv')).toBeUndefined();
});

test('an inland place has no tide lane', () => {
  expect(formatLane({ tideSource: buildTideSource({ kind: 'inland' }) }, 'tide')).toBeUndefined();
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s in Lisbon has %i hours', (date, expectedCount) => {
  expect(buildTimeline(buildScenario({ date })).checks).toHaveLength(expectedCount);
});
