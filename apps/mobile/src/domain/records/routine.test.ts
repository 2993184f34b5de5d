import { buildRoutine } from '../../../test/builders';
import { routineSchema, UNSET_PERSONAL_LIMITS } from './routine';

function listIssues(overrides: object) {
  const issues = routineSchema.safeParse({ ...buildRoutine(), ...overrides }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test.each([
  [{ tempMinC: 30, tempMaxC: 20 }, 'tempMinC: minAboveMax'],
  [{ windMinKmh: 26 }, 'windMinKmh: minAboveMax'],
  [{ tempMinC: -10.1 }, 'tempMinC: outOfRange'],
  [{ windMaxKmh: 81 }, 'windMaxKmh: outOfRange'],
  [{ travelMin: 4 }, 'travelMin: outOfRange'],
  [{ stayMin: 721 }, 'stayMin: outOfRange'],
  [{ stayMin: 90.5 }, 'stayMin: notAnInteger'],
  [{ tempMaxC: NaN }, 'tempMaxC: notANumber'],
  [{ maxUvIndex: 16 }, 'maxUvIndex: outOfRange'],
  [{ windDirections: [] }, 'windDirections: required'],
  [{ latestHomeTime: '24:00' }, 'latestHomeTime: invalidTime'],
  [{ earliestLeaveTime: '09:00:00' }, 'earliestLeaveTime: invalidTime'],
  [{ earliestLeaveTime: '14:00', latestHomeTime: '13:00' }, 'latestHomeTime: homeBeforeLeave'],
])('rejects %j', (overrides, expectedIssue) => {
  expect(listIssues(overrides)).toEqual([expectedIssue]);
});

test.each([
  { tempMinC: 20, tempMaxC: 20 },
  { tempMinC: -10, tempMaxC: 45, windMaxKmh: 80, travelMin: 600, stayMin: 30 },
  { earliestLeaveTime: '18:00', latestHomeTime: '00:30' },
])('accepts %j', (overrides) => {
  expect(listIssues(overrides)).toEqual([]);
});

test('a routine stored without personal limits parses unchanged', () => {
  const stored = Object.fromEntries(
    Object.entries(buildRoutine()).filter(([key]) => !(key in UNSET_PERSONAL_LIMITS)),
  );
  expect(routineSchema.parse(stored)).toStrictEqual(stored);
});
