import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildPlace, buildPlanInput, TEST_PLACE_ID } from '../../../test/builders';
import { computePlan } from '../../domain/plan/computePlan';
import { loadStores } from './loadStores';
import { useRecordStore } from './recordStore';

describe('a routine stored without the personal limit fields', () => {
  const places = [buildPlace()];
  const routines = [
    {
      placeId: TEST_PLACE_ID,
      tidePref: 'any',
      tempMinC: 18,
      tempMaxC: 32,
      windMinKmh: 0,
      windMaxKmh: 25,
      maxRainPct: 30,
      travelMin: 30,
      stayMin: 120,
      updatedAt: '2027-06-01T00:00:00.000Z',
    },
  ];

  beforeEach(async () => {
    const storedValue = JSON.stringify({ state: { places, routines }, version: 1 });
    await AsyncStorage.setItem('sandglass.records', storedValue);
    await loadStores();
  });

  it('opens unchanged, with its place', () => {
    const state = useRecordStore.getState();
    expect({ places: state.places, routines: state.routines }).toEqual({ places, routines });
  });

  it('gives the plan of a routine whose limits are unset', () => {
    const [routine] = useRecordStore.getState().routines;
    expect(computePlan(buildPlanInput({ routine }))).toEqual(computePlan(buildPlanInput()));
  });
});
