import type { ValueRange } from '../common/statistics';
import type { Forecast } from '../forecast/types';
import type { Place, PlaceLocation } from '../records/place';
import type { RoutineSettings } from '../records/routine';
import type { LocalDate } from '../time/calendar';
import type { LocalTime } from '../time/zonedTime';
import type { CompassPoint } from '../units/compass';
import type { Factor, FailureReason } from './factors';

/** A place with everything that planning it needs. The place does not have to be saved. */
export interface PlanSubject {
  place: PlaceLocation & Pick<Place, 'id'>;
  routine: RoutineSettings;
  forecast: Forecast;
}

export interface PlanInput extends PlanSubject {
  date: LocalDate;
  now: Date;
}

export type ThresholdReason = Extract<
  FailureReason,
  | 'tooCold'
  | 'tooHot'
  | 'tooCalm'
  | 'tooWindy'
  | 'rainLikely'
  | 'uvTooHigh'
  | 'tooGusty'
  | 'wavesTooHigh'
>;

type ScheduleReason = Extract<FailureReason, 'leaveTooEarly' | 'homeTooLate'>;

export type FailureDetail =
  /** Metric values of the failing hours, against the routine's limit. */
  | { reason: ThresholdReason; observed: ValueRange; limit: number }
  | { reason: 'wrongWindDirection'; observed: CompassPoint; limit: CompassPoint[] }
  /** `observed` is the ISO instant of leaving or of arriving home. */
  | { reason: ScheduleReason; observed: string; limit: LocalTime }
  /** Minutes of reachable whole daylight hours, against the stay. */
  | { reason: 'tooLittleDaylight'; observed: number; limit: number }
  | {
      reason: Exclude<
        FailureReason,
        ThresholdReason | ScheduleReason | 'wrongWindDirection' | 'tooLittleDaylight'
      >;
    };

export type FactorFailure = FailureDetail & {
  factor: Factor;
  /** Every reachable daylight hour fails for this reason, and `observed` covers them all. */
  isAllDay: boolean;
};

/** Instants are ISO strings. */
export interface OutingWindow {
  leaveAt: string;
  windowStart: string;
  windowEnd: string;
  /** The end of the run of suitable hours. */
  goodUntil: string;
  homeAt: string;
  durationMin: number;
  leavesOnPreviousDate: boolean;
}

interface PlanBase {
  placeId: string;
  date: LocalDate;
  /** Empty unless the status is `none`. */
  failingFactors: Factor[];
  failures: FactorFailure[];
}

export interface WindowPlan extends PlanBase, OutingWindow {
  status: 'ok' | 'partial';
  /** Full windows in later runs of the same date. */
  laterWindows: OutingWindow[];
}

export interface NoWindowPlan extends PlanBase {
  status: 'none' | 'noData';
  leaveAt: null;
  windowStart: null;
  windowEnd: null;
  /** Null unless the status is `noData`. */
  missingData: 'forecast' | 'tide' | null;
}

export type Plan = WindowPlan | NoWindowPlan;
export type PlanStatus = Plan['status'];
