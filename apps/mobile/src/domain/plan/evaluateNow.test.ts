import { limitGoodHours } from '../../../test/builders';
import { buildScenario, formatTime, REYKJAVIK, type Scenario } from '../../../test/planning';
import { evaluateNow } from './evaluateNow';

const evaluateScenario = (scenario: Scenario) => evaluateNow(buildScenario(scenario));

test('arrives after the travel time and is home after the stay and the way back', () => {
  const { arriveAt, stayEnd, homeAt } = evaluateScenario({ nowTime: '08:05' });
  const times = [arriveAt, stayEnd, homeAt].map((instant) => formatTime(instant));
  expect(times).toEqual(['08:35', '10:35', '11:05']);
});

test.each([
  [[8, 11], 'suitable'],
  [[9, 11], 'unsuitable'],
  [[8, 10], 'unsuitable'],
] as const)('a stay from 08:35 to 10:35 with good hours %j is %s', ([start, end], expected) => {
  const overrideHour = limitGoodHours([start, end]);
  expect(evaluateScenario({ nowTime: '08:05', overrideHour }).status).toBe(expected);
});

test('ignores the hour that starts as the stay ends', () => {
  const overrideHour = limitGoodHours([9, 11]);
  expect(evaluateScenario({ nowTime: '08:30', overrideHour }).status).toBe('suitable');
});

test('reports each failing factor in display order', () => {
  const { failures } = evaluateScenario({
    nowTime: '08:05',
    routine: { tidePref: 'nearLow', tempMinC: 24 },
  });
  expect(failures).toMatchObject([
    { reason: 'tooCold', observed: { min: 23 }, limit: 24 },
    { reason: 'tideTooHigh' },
  ]);
});

test.each([
  ['22:40', 'afterSunset'],
  ['04:00', 'beforeSunrise'],
])('leaving at %s fails daylight once, as %s', (nowTime, reason) => {
  expect(evaluateScenario({ nowTime }).failures).toMatchObject([{ reason }]);
});

test('a sunset after midnight keeps the last hour of the date in daylight', () => {
  const scenario = { location: REYKJAVIK, date: '2027-06-21', nowTime: '21:30' };
  expect(evaluateScenario(scenario).status).toBe('suitable');
});

test.each([
  [{ earliestLeaveTime: '09:05' }, []],
  [{ earliestLeaveTime: '09:06' }, ['earliestLeave']],
  [{ latestHomeTime: '12:05' }, []],
  [{ latestHomeTime: '12:04' }, ['latestHome']],
])('applies %j to the minute when leaving at 09:05', (routine, expected) => {
  expect(evaluateScenario({ nowTime: '09:05', routine }).failingFactors).toEqual(expected);
});

test('a missing hour gives noData', () => {
  expect(evaluateScenario({ nowTime: '08:05', hours: [] }).status).toBe('noData');
});

test('darkness is reported even without a forecast', () => {
  expect(evaluateScenario({ nowTime: '22:40', hours: [] }).status).toBe('unsuitable');
});
