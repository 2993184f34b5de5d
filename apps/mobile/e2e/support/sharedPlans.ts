import { DEFAULT_ROUTINE, type RoutineSettings } from '../../src/domain/records/routine';
import { createApiClient, unwrapResponse } from '../../src/services/api/apiClient';
import { realServer } from './accounts';

/** Shares a plan as a guest on the real server, and returns the app's route for it. */
export async function createPlanRoute(
  beach: { name: string; lat: number; lon: number; timezone: string },
  date: string,
  routine: Partial<RoutineSettings> = {},
): Promise<string> {
  const body = {
    placeSnapshot: { ...beach, beachSourceId: null },
    routineSnapshot: { ...DEFAULT_ROUTINE, ...routine },
    date,
  };
  const api = createApiClient(realServer, () => null);
  const { token } = await unwrapResponse(api.POST('/shared-plans', { body }));
  return `/plan/${token}`;
}
