import { routineSettingsSchema } from '../../../domain/records/routine';
import { getFormatter } from '../../../i18n/useFormatter';
import { updateSettings, type Settings } from '../../../services/storage/settingsStore';
import { createFieldScales, type NumberFieldName } from './fieldScales';

function buildScales(units: Settings['units'], windUnit: Settings['windUnit'] = null) {
  updateSettings({ units, windUnit });
  return createFieldScales(getFormatter('UTC'));
}

describe.each([
  ['metric', null],
  ['imperial', null],
  ['metric', 'knots'],
] as const)('in %s units with wind unit %s', (units, windUnit) => {
  const scales = buildScales(units, windUnit);
  const names = Object.keys(scales) as NumberFieldName[];

  it.each(names)('every stop of %s is stored as a valid value and shown unchanged', (name) => {
    const { stops, toStored, toDisplay } = scales[name];
    const storedValues = stops.map((stop) =>
      routineSettingsSchema.shape[name].parse(toStored(stop)),
    );
    expect(storedValues.map((value) => toDisplay(value ?? NaN))).toEqual(stops);
  });
});

it('rounds a value that was entered in another unit', () => {
  expect(buildScales('imperial').tempMinC.toDisplay(18)).toBe(64);
});

it('keeps the decimals of a value that was typed in the same unit', () => {
  const { toStored, toDisplay } = buildScales('imperial').windMaxKmh;
  expect(toDisplay(toStored(12.5))).toBe(12.5);
});

it('never rounds a valid value above the maximum', () => {
  expect(buildScales('imperial').windMaxKmh.toDisplay(80)).toBe(49);
});
