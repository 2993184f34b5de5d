import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '../../../../test/arbitraries';
import { buildPlace, buildRoutine } from '../../../../test/builders';
import {
  DEFAULT_ROUTINE,
  routineSettingsSchema,
  type RoutineSettings,
} from '../../../domain/records/routine';
import { buildSetupParams, parseSetupParams } from './setupParams';

describe('buildSetupParams', () => {
  it('gives parameters that parse to the same place, routine and date', () => {
    const place = {
      name: '<script>"& 1',
      lat: -33.891,
      lon: 151.277,
      timezone: 'Australia/Sydney',
    };
    const routine: RoutineSettings = {
      ...DEFAULT_ROUTINE,
      tempMinC: 160 / 9,
      latestHomeTime: '13:00',
      windDirections: ['SW', 'W'],
    };
    expect(parseSetupParams(buildSetupParams(place, routine, '2027-06-14'))).toEqual({
      place,
      routine,
      date: '2027-06-14',
      hasRoutineValues: true,
      hasInvalidValues: false,
    });
  });

  it('omits ids, timestamps and unset limits', () => {
    const names = Object.keys(buildSetupParams(buildPlace(), buildRoutine()));
    const omittedNames = ['id', 'ownerId', 'placeId', 'createdAt', 'updatedAt', 'maxUvIndex'];
    expect(names.filter((name) => omittedNames.includes(name))).toEqual([]);
  });
});

describe('parseSetupParams', () => {
  it('accepts decimal commas, spaces and lower-case directions', () => {
    const { routine } = parseSetupParams({ tempMinC: ' -2,5 ', windDirections: 'w, sw,W' });
    expect(routine).toMatchObject({ tempMinC: -2.5, windDirections: ['W', 'SW'] });
  });

  it('keeps a numeric name as text', () => {
    expect(parseSetupParams({ name: '90' }).place.name).toBe('90');
  });

  it('takes the first value of a repeated parameter', () => {
    expect(parseSetupParams({ stayMin: ['60', '90'] }).routine.stayMin).toBe(60);
  });

  it('does not report an unknown or empty parameter', () => {
    expect(parseSetupParams({ utm_source: 'club', stayMin: '' }).hasInvalidValues).toBe(false);
  });

  it.each([
    { tempMinC: '99' },
    { stayMin: '90.5' },
    { maxUvIndex: 'high' },
    { tidePref: 'spring' },
    { windDirections: 'W,UP' },
    { tempMinC: '30', tempMaxC: '20' },
    { earliestLeaveTime: '14:00', latestHomeTime: '12:00' },
    { date: '2027-02-30' },
    { timezone: '+01:00' },
    { lat: '38.7' },
    { lat: '91', lon: '0' },
  ])('ignores and reports %j, and keeps the valid values', (params) => {
    expect(parseSetupParams({ ...params, travelMin: '45' })).toMatchObject({
      routine: { ...DEFAULT_ROUTINE, travelMin: 45 },
      hasInvalidValues: true,
    });
  });

  it('moves the default maximum above a higher minimum', () => {
    expect(parseSetupParams({ windMinKmh: '30' })).toMatchObject({
      routine: { windMinKmh: 30, windMaxKmh: 55 },
      hasInvalidValues: false,
    });
  });

  it('moves the default minimum below a lower maximum, within its bounds', () => {
    expect(parseSetupParams({ tempMaxC: '0' }).routine).toMatchObject({
      tempMinC: -10,
      tempMaxC: 0,
    });
  });

  it('returns a valid routine for any parameters', () => {
    const names = fc.constantFrom(...Object.keys(routineSettingsSchema.shape));
    const texts = fc.oneof(
      fc.string(),
      fc.integer({ min: -20, max: 90 }).map(String),
      fc.constantFrom('02:00', '09:00', '18:30'),
    );
    fc.assert(
      fc.property(fc.dictionary(names, texts), (params) => {
        expect(routineSettingsSchema.safeParse(parseSetupParams(params).routine).success).toBe(
          true,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
