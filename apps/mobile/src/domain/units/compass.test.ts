import { COMPASS_POINTS, getCompassDegrees, getCompassPoint } from './compass';

test.each([
  [22.4, 'N'],
  [22.5, 'NE'],
  [337.4, 'NW'],
  [337.5, 'N'],
  [360, 'N'],
  [-90, 'W'],
])('%d° is %s', (degrees, expected) => {
  expect(getCompassPoint(degrees)).toBe(expected);
});

test('each point lies in its own sector', () => {
  expect(COMPASS_POINTS.map(getCompassDegrees).map(getCompassPoint)).toEqual(COMPASS_POINTS);
});
