import { limitGoodHours } from '../../../test/builders';
import { buildScenario, formatTime, type Scenario } from '../../../test/planning';
import { listBestHours } from './bestHours';

function listBestTimes(scenario: Scenario) {
  return listBestHours(buildScenario(scenario)).map(({ time }) => formatTime(time));
}

test('ranks by score, and by time on a tie', () => {
  const times = listBestTimes({ overrideHour: limitGoodHours([15, 17]) });
  expect(times).toEqual(['15:00', '16:00', '07:00']);
});

test('the score is the share of the five criteria met', () => {
  const bestHours = listBestHours(buildScenario({ overrideHour: limitGoodHours([15, 17]) }));
  expect(bestHours.map(({ score }) => score)).toEqual([1, 1, 0.8]);
});

test('considers only the daylight hours that have not ended', () => {
  expect(listBestTimes({ nowTime: '19:10' })).toEqual(['19:00', '20:00']);
});

test('never picks an hour that a thunderstorm rules out', () => {
  const times = listBestTimes({
    overrideHour: ({ hour }) => (hour === 8 ? { weatherCode: 95 } : { windKmh: 40, tempC: 5 }),
  });
  expect(times).toEqual(['10:00', '11:00', '12:00']);
});

test('counts personal limits as criteria', () => {
  const times = listBestTimes({
    routine: { maxUvIndex: 6 },
    overrideHour: ({ hour }) => ({ uvIndex: hour < 17 ? 9 : 3 }),
  });
  expect(times).toEqual(['17:00', '18:00', '19:00']);
});
