import { ROUTINE_BOUNDS } from '../records/routine';
import {
  ceilToDisplayValue,
  convertToMetric,
  floorToDisplayValue,
  getDisplayBounds,
  getDisplayUnits,
  toDisplayValue,
} from './conversion';

test.each([
  [20, 'fahrenheit', 68],
  [100, 'mph', 62.1],
  [100, 'knots', 54],
  [2, 'ft', 6.6],
  [10, 'mi', 6.2],
] as const)('metric %d in %s is %d', (metricValue, unit, expected) => {
  expect(toDisplayValue(metricValue, unit, 1)).toBe(expected);
});

test('a value just below zero does not display as -0', () => {
  expect(toDisplayValue(-0.2, 'celsius')).toBe(0);
});

describe.each([
  ['fahrenheit', ROUTINE_BOUNDS.tempC, { min: 14, max: 113 }],
  ['mph', ROUTINE_BOUNDS.windKmh, { min: 0, max: 49 }],
  ['knots', ROUTINE_BOUNDS.windKmh, { min: 0, max: 43 }],
] as const)('%s', (unit, metricBounds, { min, max }) => {
  const wholeValues = Array.from({ length: max - min + 1 }, (_, index) => min + index);
  const storedValues = wholeValues.map((value) => convertToMetric(value, unit));

  test('the display bounds lie inside the metric bounds', () => {
    expect(getDisplayBounds(metricBounds, unit)).toEqual({ min, max });
  });

  test.each([toDisplayValue, ceilToDisplayValue, floorToDisplayValue])(
    'every whole value survives storage and %p',
    (convert) => {
      expect(storedValues.map((value) => convert(value, unit))).toEqual(wholeValues);
    },
  );
});

test("the wind unit overrides only the system's wind unit", () => {
  expect(getDisplayUnits('metric', 'knots')).toMatchObject({ wind: 'knots', height: 'm' });
});
