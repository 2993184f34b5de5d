import type { Position } from '../domain/map/mercator';

export type PositionProblem = 'denied' | 'unavailable';

export type PositionResult =
  { position: Position; problem?: undefined } | { position?: undefined; problem: PositionProblem };

export interface DeviceLocation {
  /** May show the permission prompt, so call it only in response to a tap. Never rejects. */
  requestPosition: () => Promise<PositionResult>;
  openSystemSettings: () => Promise<void>;
}
