import { getRange } from '../../../domain/common/statistics';
import type { TidePoint } from '../../../domain/forecast/types';
import type { Timeline } from '../../../domain/plan/timeline';
import { listTideExtremes, sampleTideCurve } from '../../../domain/tide/tideState';
import { ceilToHour, floorToHour, HOUR_MS } from '../../../domain/time/instant';

/** Width of the column of lane icons. */
export const GUTTER_WIDTH = 26;
export const LANE_HEIGHT = 21;
export const AXIS_HEIGHT = 24;

const TIDE_AREA_HEIGHT = 122;
/** Room for the "Now" label when there is no tide curve. */
const LABEL_ROW_HEIGHT = 22;
const CURVE_TOP = 46;
const CURVE_BOTTOM = 94;

/** Drops the night, except for an hour on each side of the daylight. */
export function trimTimeline(timeline: Timeline): Timeline {
  const { daylight } = timeline;
  if (daylight.polar) return timeline;
  const startMs = Math.max(timeline.startMs, floorToHour(daylight.startMs) - HOUR_MS);
  const endMs = Math.min(timeline.endMs, ceilToHour(daylight.endMs) + HOUR_MS);
  const startIndex = (startMs - timeline.startMs) / HOUR_MS;
  const endIndex = (endMs - timeline.startMs) / HOUR_MS;
  return {
    startMs,
    endMs,
    daylight,
    checks: timeline.checks.slice(startIndex, endIndex),
    lanes: timeline.lanes.map(({ factor, statuses }) => ({
      factor,
      statuses: statuses.slice(startIndex, endIndex),
    })),
  };
}

/** The chart's geometry at `width`. Empty `tidePoints` leave out the curve. */
export function layoutTimeline(timeline: Timeline, tidePoints: TidePoint[], width: number) {
  const hourWidth = (width - GUTTER_WIDTH) / timeline.checks.length;
  const getX = (timeMs: number) =>
    GUTTER_WIDTH + ((timeMs - timeline.startMs) / HOUR_MS) * hourWidth;

  const samples = sampleTideCurve(tidePoints, timeline);
  const { min, max } = getRange(samples.map((sample) => sample.heightM));
  const getY = (heightM: number) =>
    CURVE_BOTTOM - ((heightM - min) / (max - min || 1)) * (CURVE_BOTTOM - CURVE_TOP);

  const lanesTop = samples.length > 0 ? TIDE_AREA_HEIGHT : LABEL_ROW_HEIGHT;
  return {
    width,
    hourWidth,
    lanesTop,
    lanesBottom: lanesTop + timeline.lanes.length * LANE_HEIGHT,
    getX,
    getY,
    curve: samples.map(({ timeMs, heightM }) => ({ x: getX(timeMs), y: getY(heightM) })),
    extremes: listTideExtremes(tidePoints, timeline).map((extreme) => ({
      ...extreme,
      x: getX(extreme.timeMs),
      y: getY(extreme.heightM),
    })),
  };
}

export type TimelineLayout = ReturnType<typeof layoutTimeline>;
