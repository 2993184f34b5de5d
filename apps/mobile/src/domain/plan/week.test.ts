import { buildScenario } from '../../../test/planning';
import { computeWeekPlans, countGoodDays, listDailySummaries } from './week';

test('counts the ok days among seven', () => {
  const input = buildScenario({
    overrideHour: ({ date }) => (date >= '2027-06-16' ? { windKmh: 40 } : {}),
  });
  expect(countGoodDays(computeWeekPlans(input, input.now))).toBe(4);
});

test('a daily summary takes its low and high from the whole date', () => {
  const input = buildScenario({ overrideHour: ({ hour }) => ({ tempC: hour }) });
  const [today] = listDailySummaries(input, input.now);
  expect(today?.conditions?.tempC).toMatchObject({ min: 0, max: 23 });
});

test('a daily summary takes its daytime sky from daylight hours', () => {
  const input = buildScenario({ overrideHour: ({ hour }) => ({ weatherCode: hour < 5 ? 95 : 2 }) });
  const [today] = listDailySummaries(input, input.now);
  expect(today?.daytimeConditions?.sky).toBe('partlyCloudy');
});

test('a date beyond the forecast has a summary without conditions', () => {
  const input = buildScenario({ dayCount: 6 });
  expect(listDailySummaries(input, input.now)[6]).toMatchObject({
    date: '2027-06-18',
    conditions: null,
    plan: { status: 'noData' },
  });
});
