import { getRainRisk, getSwimComfort, getUvCategory, getWindComfort } from './badges';

test.each([
  [22, 'good'],
  [21.9, 'fair'],
  [18, 'fair'],
  [17.9, 'poor'],
  [0, 'poor'],
])('water at %d °C is %s for a swim', (waterTempC, level) => {
  expect(getSwimComfort({ waterTempC, tempC: 30 })).toEqual({ level, isEstimatedFromAir: false });
});

test('swim comfort is estimated from the air when the water temperature is missing', () => {
  const comfort = getSwimComfort({ waterTempC: null, tempC: 25 });
  expect(comfort).toEqual({ level: 'good', isEstimatedFromAir: true });
});

test.each([
  [14.9, 'good'],
  [15, 'fair'],
  [30, 'fair'],
  [30.1, 'poor'],
])('wind of %d km/h is %s', (windKmh, expected) => {
  expect(getWindComfort(windKmh)).toBe(expected);
});

test.each([
  [19, 'low'],
  [20, 'medium'],
  [50, 'medium'],
  [51, 'high'],
  [null, null],
])('a rain probability of %s is risk %s', (rainPct, expected) => {
  expect(getRainRisk(rainPct)).toBe(expected);
});

test.each([
  [2.4, 'low'],
  [2.5, 'moderate'],
  [6, 'high'],
  [8, 'veryHigh'],
  [11, 'extreme'],
])('UV index %d is %s', (uvIndex, expected) => {
  expect(getUvCategory(uvIndex)).toBe(expected);
});
