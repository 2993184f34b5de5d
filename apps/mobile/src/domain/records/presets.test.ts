import { buildRoutine } from '../../../test/builders';
import { applyPreset, findMatchingPreset, PRESET_IDS } from './presets';
import { routineSchema } from './routine';

test.each(PRESET_IDS)('%s gives a valid routine', (presetId) => {
  expect(routineSchema.safeParse(applyPreset(buildRoutine(), presetId, true)).success).toBe(true);
});

test.each([true, false])('each applied preset is recognized when isTidal is %s', (isTidal) => {
  const routines = PRESET_IDS.map((presetId) => applyPreset(buildRoutine(), presetId, isTidal));
  expect(routines.map((routine) => findMatchingPreset(routine, isTidal))).toEqual(PRESET_IDS);
});

test('an edited preset no longer matches', () => {
  const routine = { ...applyPreset(buildRoutine(), 'swim', true), stayMin: 45 };
  expect(findMatchingPreset(routine, true)).toBeNull();
});

test('a preset keeps the travel time and personal limits', () => {
  const personal = { travelMin: 75, maxUvIndex: 6 };
  expect(applyPreset(buildRoutine(personal), 'kite', true)).toMatchObject(personal);
});

test('a preset asks for no tide at a place without one', () => {
  expect(applyPreset(buildRoutine(), 'rockPools', false).tidePref).toBe('any');
});
