import { limitGoodHours, TEST_NOW, TEST_TOMORROW } from '../../../test/builders';
import { buildScenario } from '../../../test/planning';
import { findAlternativePlace, findNextGoodDay } from './alternatives';

describe('findNextGoodDay', () => {
  const findAmong = (goodDates: string[]) =>
    findNextGoodDay(
      buildScenario({ overrideHour: ({ date }) => (goodDates.includes(date) ? {} : { tempC: 5 }) }),
    );

  test('prefers the first good date after the selected one', () => {
    expect(findAmong(['2027-06-12', '2027-06-15', '2027-06-16'])?.date).toBe('2027-06-15');
  });

  test('falls back to an earlier date of the week', () => {
    expect(findAmong(['2027-06-12'])?.date).toBe('2027-06-12');
  });

  test('is null when the week has no good date', () => {
    expect(findAmong([])).toBeNull();
  });
});

describe('findAlternativePlace', () => {
  test('takes the working place with the shortest travel time', () => {
    const windy = buildScenario({ routine: { travelMin: 5, windMaxKmh: 1 } });
    const far = buildScenario({ routine: { travelMin: 90 } });
    const near = buildScenario({ routine: { travelMin: 20 } });
    expect(findAlternativePlace([windy, far, near], TEST_TOMORROW, TEST_NOW)?.subject).toBe(near);
  });

  test('does not offer a partial window', () => {
    const partial = buildScenario({ overrideHour: limitGoodHours([9, 10]) });
    expect(findAlternativePlace([partial], TEST_TOMORROW, TEST_NOW)).toBeNull();
  });
});
