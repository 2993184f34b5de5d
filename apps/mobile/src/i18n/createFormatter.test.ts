import { getDisplayUnits } from '../domain/units/conversion';
import { createFormatter, type FormatterOptions } from './createFormatter';
import { i18n } from './i18n';
import { resolveLanguage } from './languages';

function buildFormatter(overrides: Partial<FormatterOptions> = {}) {
  return createFormatter({
    t: i18n.getFixedT('en'),
    locale: 'en-GB',
    units: getDisplayUnits('metric'),
    uses24HourClock: true,
    timezone: 'Europe/Lisbon',
    ...overrides,
  });
}

it.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['15:30', '3:30\u00A0PM'],
])('shows %s as %s on a 12-hour device', (time, expected) => {
  expect(buildFormatter({ uses24HourClock: false }).formatLocalTime(time)).toBe(expected);
});

it('keeps the minutes on the axis of a half-hour zone', () => {
  const { formatAxisHour } = buildFormatter({ timezone: 'Asia/Kolkata' });
  expect(formatAxisHour('2027-06-12T04:00:00Z')).toBe('09:30');
});

it('uses the decimal comma of the locale', () => {
  expect(buildFormatter({ locale: 'de-DE' }).formatHeight(0.84)).toBe('0,8\u00A0m');
});

it('shows a range whose ends round alike as one value', () => {
  expect(buildFormatter().formatTemperature({ min: 22.6, max: 23.4 })).toBe('23°');
});

it('converts a wind speed to knots', () => {
  const { formatWind } = buildFormatter({ units: getDisplayUnits('metric', 'knots') });
  expect(formatWind(37.04)).toBe('20\u00A0kn');
});

it('defaults to the first device language that the app speaks', () => {
  expect(resolveLanguage(null, ['nl-BE', 'fr-BE', 'en-GB'])).toBe('fr');
});
