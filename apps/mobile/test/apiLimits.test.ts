import openApi from '../../api/openapi.json';
import { MAX_PLACE_NAME_LENGTH } from '../src/domain/records/place';
import { DEFAULT_LEAD_MIN, LEAD_MIN_BOUNDS } from '../src/domain/records/reminder';
import {
  DEFAULT_ROUTINE,
  ROUTINE_BOUNDS,
  routineSchema,
  TIDE_PREFERENCES,
} from '../src/domain/records/routine';
import { COMPASS_POINTS } from '../src/domain/units/compass';
import { MAX_QUERY_LENGTH } from '../src/features/setup/model/searchResults';
import { MAX_BEACH_SOURCE_ID_LENGTH } from '../src/features/setup/model/setupParams';
import { MAX_FEEDBACK_LENGTH } from '../src/features/support/model/feedback';

const { FeedbackInput, Place, Reminder, Routine } = openApi.components.schemas;

describe('the app and the OpenAPI file', () => {
  it('have the same routine fields', () => {
    expect(Object.keys(routineSchema.shape).sort()).toEqual(Object.keys(Routine.properties).sort());
  });

  it.each([
    ['tempMinC', ROUTINE_BOUNDS.tempC],
    ['tempMaxC', ROUTINE_BOUNDS.tempC],
    ['windMinKmh', ROUTINE_BOUNDS.windKmh],
    ['windMaxKmh', ROUTINE_BOUNDS.windKmh],
    ['maxRainPct', ROUTINE_BOUNDS.maxRainPct],
    ['travelMin', ROUTINE_BOUNDS.travelMin],
    ['stayMin', ROUTINE_BOUNDS.stayMin],
    ['maxUvIndex', ROUTINE_BOUNDS.maxUvIndex],
    ['maxGustKmh', ROUTINE_BOUNDS.maxGustKmh],
    ['maxWaveM', ROUTINE_BOUNDS.maxWaveM],
  ] as const)('have the same bounds for %s', (name, { min, max }) => {
    expect(Routine.properties[name]).toMatchObject({ minimum: min, maximum: max });
  });

  it('have the same default rain limit', () => {
    expect(Routine.properties.maxRainPct.default).toBe(DEFAULT_ROUTINE.maxRainPct);
  });

  it('have the same tide preferences', () => {
    expect(Routine.properties.tidePref.enum).toEqual(TIDE_PREFERENCES);
  });

  it('have the same wind directions', () => {
    expect(Routine.properties.windDirections.items.enum).toEqual(COMPASS_POINTS);
  });

  it('have the same lead time bounds and default', () => {
    expect(Reminder.properties.leadMin).toMatchObject({
      minimum: LEAD_MIN_BOUNDS.min,
      maximum: LEAD_MIN_BOUNDS.max,
      default: DEFAULT_LEAD_MIN,
    });
  });

  it('have the same text lengths for a place', () => {
    expect(Place.properties).toMatchObject({
      name: { maxLength: MAX_PLACE_NAME_LENGTH },
      beachSourceId: { maxLength: MAX_BEACH_SOURCE_ID_LENGTH },
    });
  });

  it('have the same feedback length', () => {
    expect(FeedbackInput.properties.text.maxLength).toBe(MAX_FEEDBACK_LENGTH);
  });

  it.each(['/beaches', '/towns'] as const)('have the same query length for %s', (path) => {
    const parameter = openApi.paths[path].get.parameters.find(({ name }) => name === 'q');
    expect(parameter?.schema).toMatchObject({ maxLength: MAX_QUERY_LENGTH });
  });
});
