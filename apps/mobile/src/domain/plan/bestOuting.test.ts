import { limitGoodHours, TEST_NOW, TEST_TOMORROW } from '../../../test/builders';
import { buildScenario } from '../../../test/planning';
import type { ForecastHour } from '../forecast/types';
import { findBestOuting } from './bestOuting';

/** A place whose only good hours of the week are `range` tomorrow. */
function buildSubject(range: [number, number], values: Partial<ForecastHour> = {}) {
  return buildScenario({
    overrideHour: (clock) =>
      clock.date === TEST_TOMORROW ? { ...values, ...limitGoodHours(range)(clock) } : { tempC: 5 },
  });
}

test.each([
  ['onlyWindow', buildSubject([0, 0]), buildSubject([9, 10])],
  ['onlyFullWindow', buildSubject([9, 10]), buildSubject([15, 17], { waveM: 3 })],
  ['fewestCautions', buildSubject([9, 18], { waveM: 3 }), buildSubject([15, 17])],
  ['longestRun', buildSubject([9, 11]), buildSubject([12, 17], { rainPct: 25 })],
  ['lowestRain', buildSubject([9, 11], { rainPct: 25 }), buildSubject([15, 17])],
  ['soonest', buildSubject([15, 17]), buildSubject([9, 11])],
])('picks the better outing with the reason %s', (expectedReason, worse, better) => {
  const outing = findBestOuting([worse, better], TEST_NOW);
  expect(outing?.subject).toBe(better);
  expect(outing?.reason).toBe(expectedReason);
});

test('is null for a week without a window', () => {
  expect(findBestOuting([buildSubject([0, 0])], TEST_NOW)).toBeNull();
});
