import type { PlanInput } from '../../../domain/plan/types';
import type { Place } from '../../../domain/records/place';

/** The plan input of a saved place. */
export type HomeInput = PlanInput & { place: Place };
