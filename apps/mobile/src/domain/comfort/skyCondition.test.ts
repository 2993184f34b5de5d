import { getPrevailingSky, getSkyCondition } from './skyCondition';

test.each([
  [1, 'clear'],
  [2, 'partlyCloudy'],
  [3, 'cloudy'],
  [48, 'fog'],
  [55, 'drizzle'],
  [65, 'rain'],
  [82, 'rain'],
  [75, 'snow'],
  [86, 'snow'],
  [95, 'thunderstorm'],
  [99, 'thunderstorm'],
  [100, null],
  [null, null],
])('WMO code %s is %s', (weatherCode, expected) => {
  expect(getSkyCondition(weatherCode)).toBe(expected);
});

test.each([
  ['the most frequent condition', [0, 1, 61], 'clear'],
  ['the worse condition on a tie', [0, 61], 'rain'],
  ['any thunderstorm', [0, 0, 95], 'thunderstorm'],
  ['null without codes', [null], null],
])('the prevailing sky is %s', (_description, weatherCodes, expected) => {
  expect(getPrevailingSky(weatherCodes)).toBe(expected);
});
