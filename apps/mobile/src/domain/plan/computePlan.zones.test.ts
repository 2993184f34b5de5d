import { limitGoodHours } from '../../../test/builders';
import { formatPlan, GOA, planScenario, TROMSO } from '../../../test/planning';

describe.each([
  ['23-hour', '2027-03-28', '2027-03-28T07:30:00.000Z'],
  ['25-hour', '2027-10-31', '2027-10-31T08:30:00.000Z'],
])("Lisbon's %s day", (_length, date, expectedLeaveAt) => {
  test('the leave time uses the offset after the change', () => {
    const plan = planScenario({ date, overrideHour: limitGoodHours([9, 14]) });
    expect(plan.leaveAt).toBe(expectedLeaveAt);
  });

  test('the leave and home limits follow the local clock', () => {
    const routine = { earliestLeaveTime: '10:30', latestHomeTime: '13:00' };
    expect(formatPlan(planScenario({ date, routine }))).toBe('partial: leave 10:30, 11:00–12:30');
  });
});

test('hours start at :30 in India', () => {
  const plan = planScenario({ location: GOA, date: '2027-01-15' });
  expect(formatPlan(plan, GOA.timezone)).toBe('ok: leave 07:00, 07:30–09:30');
});

test('polar day passes daylight for 24 hours', () => {
  expect(planScenario({ location: TROMSO, date: '2027-06-21' })).toMatchObject({
    windowStart: '2027-06-20T22:00:00.000Z',
    goodUntil: '2027-06-21T22:00:00.000Z',
  });
});

test('polar night is none with daylight', () => {
  expect(planScenario({ location: TROMSO, date: '2027-12-21' })).toMatchObject({
    status: 'none',
    failingFactors: ['daylight'],
    failures: [{ reason: 'polarNight' }],
  });
});

test('a window may run past midnight when the sun sets after it', () => {
  const nome = { lat: 64.5, lon: -165.4, timezone: 'America/Nome' };
  const plan = planScenario({ location: nome, date: '2027-06-21', nowTime: '22:15' });
  expect(formatPlan(plan, nome.timezone)).toBe('ok: leave 22:30, 23:00–01:00');
});
