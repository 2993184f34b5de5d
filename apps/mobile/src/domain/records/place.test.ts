import { buildPlace } from '../../../test/builders';
import { canAddPlace, placeNameSchema, placeSchema } from './place';

test('trims the name', () => {
  expect(placeSchema.parse(buildPlace({ name: '  Guincho ' })).name).toBe('Guincho');
});

test.each([
  ['   ', 'required'],
  ['a'.repeat(81), 'tooLong'],
  ['a\0b', 'invalidCharacter'],
])('rejects the name %j as %s', (name, message) => {
  expect(placeNameSchema.safeParse(name).error?.issues).toMatchObject([{ message }]);
});

test.each([{ lat: 91 }, { lon: -181 }, { timezone: 'Europe/Atlantis' }])('rejects %j', (values) => {
  expect(placeSchema.safeParse(buildPlace(values)).success).toBe(false);
});

test.each([
  [0, false, true],
  [1, false, false],
  [49, true, true],
  [50, true, false],
])('with %i places and isSignedIn %s, canAddPlace is %s', (placeCount, isSignedIn, expected) => {
  expect(canAddPlace(placeCount, isSignedIn)).toBe(expected);
});
