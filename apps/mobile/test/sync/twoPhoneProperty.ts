import assert from 'node:assert/strict';

import fc from 'fast-check';

import { DEFAULT_ROUTINE } from '../../src/domain/records/routine';
import type { RecordState } from '../../src/services/storage/createRecordStore';
import {
  getPlaceId,
  getRecordKey,
  listCreationWrites,
  type PutWrite,
} from '../../src/services/sync/recordWrites';
import { buildPlace } from '../builders';
import type { SimulatedPhone } from './SimulatedPhone';

export interface TwoPhoneEnvironment {
  /** Two phones that are signed in to one new, empty account. */
  createPhones: () => Promise<readonly [SimulatedPhone, SimulatedPhone]>;
  /** Makes the next edit later than every earlier one. */
  advanceClock: () => unknown;
}

function pickItem<Item>(items: Item[], seed: number): Item | undefined {
  return items[seed % items.length];
}

function withPlace(edit: (state: RecordState, placeId: string, seed: number) => void) {
  return (state: RecordState, seed: number) => {
    const place = pickItem(state.places, seed);
    if (place) edit(state, place.id, seed);
  };
}

function buildTripDates(seed: number) {
  return { startDate: '2027-07-01', endDate: `2027-07-${10 + (seed % 20)}` };
}

const EDITS = {
  addPlace: (state, seed) =>
    void state.addPlace(buildPlace({ name: `Beach ${seed}` }), DEFAULT_ROUTINE),
  renamePlace: withPlace((state, placeId, seed) => state.renamePlace(placeId, `Renamed ${seed}`)),
  movePlaceFirst: withPlace((state, placeId) => state.reorderPlaces([placeId])),
  deletePlace: withPlace((state, placeId) => state.deletePlace(placeId)),
  saveRoutine: withPlace((state, placeId, seed) =>
    state.saveRoutine(placeId, { ...DEFAULT_ROUTINE, stayMin: 30 + seed }),
  ),
  saveReminder: withPlace((state, placeId, seed) =>
    state.saveReminder({ placeId, enabled: true, leadMin: seed, date: null }),
  ),
  addTrip: withPlace((state, placeId, seed) =>
    state.saveTrip({ placeId, ...buildTripDates(seed) }),
  ),
  editTrip(state, seed) {
    const trip = pickItem(state.trips, seed);
    if (trip) state.saveTrip({ id: trip.id, placeId: trip.placeId, ...buildTripDates(seed) });
  },
  deleteTrip(state, seed) {
    const trip = pickItem(state.trips, seed);
    if (trip) state.deleteTrip(trip.id);
  },
} satisfies Record<string, (state: RecordState, seed: number) => void>;

const editArbitrary = fc.record({
  name: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])),
  seed: fc.nat(180),
});

/** An edit in place of a fault is made while that request is in flight. */
const faultsArbitrary = fc.array(
  fc.oneof(fc.constantFrom('none', 'offline', 'lostResponse', 'serverError'), editArbitrary),
  { maxLength: 4 },
);

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1),
  action: fc.oneof(
    { weight: 6, arbitrary: editArbitrary },
    { weight: 3, arbitrary: fc.record({ faults: faultsArbitrary }) },
    { weight: 1, arbitrary: fc.constant('restart') },
  ),
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type RecordIndex = Map<string, PutWrite['record']>;

function indexRecords({ state }: SimulatedPhone): RecordIndex {
  return new Map(
    listCreationWrites(state).map(({ kind, record }) => [
      `${kind} ${getRecordKey(record)}`,
      record,
    ]),
  );
}

/** The expected outcome, from what the person saw on the phone before and after each edit. */
class EditHistory {
  private readonly lastEdits: RecordIndex = new Map();
  private readonly deletedKeys = new Set<string>();

  recordEdit(before: RecordIndex, after: RecordIndex) {
    for (const [key, record] of after)
      if (record !== before.get(key)) this.lastEdits.set(key, record);
    for (const key of before.keys()) if (!after.has(key)) this.deletedKeys.add(key);
  }

  getExpectedRecords(): RecordIndex {
    const isLive = ([key, record]: [string, PutWrite['record']]) =>
      !this.deletedKeys.has(key) && !this.deletedKeys.has(`places ${getPlaceId(record)}`);
    return new Map([...this.lastEdits].filter(isLive));
  }
}

/** Returns a check that fails if `phone` shows a record that an earlier call saw it lose. */
function watchForReturns(phone: SimulatedPhone): () => void {
  const removedKeys = new Set<string>();
  let previous = indexRecords(phone);
  return () => {
    const current = indexRecords(phone);
    for (const key of previous.keys()) if (!current.has(key)) removedKeys.add(key);
    assert.deepEqual(
      [...current.keys()].filter((key) => removedKeys.has(key)),
      [],
    );
    previous = current;
  };
}

async function runSteps(environment: TwoPhoneEnvironment, steps: ValueOf<typeof stepArbitrary>[]) {
  const phones = await environment.createPhones();
  const history = new EditHistory();
  const returnChecks = phones.map(watchForReturns);

  async function applyEdit(phone: SimulatedPhone, { name, seed }: ValueOf<typeof editArbitrary>) {
    await environment.advanceClock();
    const before = indexRecords(phone);
    EDITS[name](phone.state, seed);
    history.recordEdit(before, indexRecords(phone));
  }

  // Conflicts need records that both phones hold.
  for (const name of ['addPlace', 'addPlace', 'addTrip'] as const)
    await applyEdit(phones[0], { name, seed: 0 });
  for (const phone of phones) await phone.sync();

  for (const { phoneIndex, action } of steps) {
    const phone = phones[phoneIndex];
    if (action === 'restart') phone.restart();
    else if ('name' in action) await applyEdit(phone, action);
    else
      await phone.sync(
        action.faults.map((fault) =>
          typeof fault === 'string' ? fault : () => applyEdit(phone, fault),
        ),
      );
    returnChecks.forEach((checkForReturns) => checkForReturns());
  }

  for (const phone of [...phones, phones[0]]) assert.ok(await phone.sync());
  // JSON gives both sides plain objects of this realm.
  const normalize = (records: RecordIndex): unknown =>
    JSON.parse(JSON.stringify(Object.fromEntries(records)));
  for (const phone of phones) {
    assert.deepEqual(normalize(indexRecords(phone)), normalize(history.getExpectedRecords()));
    assert.deepEqual(phone.state.rejectedWrites.length, 0);
  }
  const [firstOrder, secondOrder] = phones.map(({ state }) =>
    state.places.map(({ id }) => id).join(),
  );
  assert.equal(firstOrder, secondOrder);
}

/**
 * Drives two phones through random edits, deletions, failed requests and restarts. Both must end
 * with exactly the last edit of each record that nobody deleted, and no deleted record may return.
 */
export function assertTwoPhonesConverge(
  environment: TwoPhoneEnvironment,
  runCount: number,
): Promise<void> {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, (steps) => runSteps(environment, steps)),
    { seed: 4, numRuns: runCount },
  );
}
