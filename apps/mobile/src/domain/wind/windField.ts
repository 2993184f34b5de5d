import type { WindGrid } from '../forecast/types';
import { wrapLongitude, type Position } from '../map/mercator';

/** A grid as flat arrays, indexed by hour and then by point. NaN marks a missing value. */
export interface WindField {
  latitudes: number[];
  longitudes: number[];
  hourCount: number;
  /** The components of the air's motion. */
  eastKmh: number[];
  northKmh: number[];
  gustKmh: number[];
}

export interface WindSample {
  windKmh: number;
  gustKmh: number | null;
  /** Where the wind comes from. */
  windDirDeg: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
/** Below this share of known neighbours, an interpolated value would be a guess. */
const MIN_KNOWN_WEIGHT = 0.5;

export function createWindField({ times, latitudes, longitudes, points }: WindGrid): WindField {
  const values = times.flatMap((_, hourIndex) =>
    points.map((point) => {
      const speedKmh = point.windKmh[hourIndex] ?? NaN;
      const originRadians = (point.windDirDeg[hourIndex] ?? NaN) * RADIANS_PER_DEGREE;
      return {
        eastKmh: -speedKmh * Math.sin(originRadians),
        northKmh: -speedKmh * Math.cos(originRadians),
        gustKmh: point.gustKmh[hourIndex] ?? NaN,
      };
    }),
  );
  return {
    latitudes,
    longitudes,
    hourCount: times.length,
    eastKmh: values.map((value) => value.eastKmh),
    northKmh: values.map((value) => value.northKmh),
    gustKmh: values.map((value) => value.gustKmh),
  };
}

/** The fractional index of the line at `offset` degrees from the first of the even `lines`. */
function getLineIndex(lines: number[], offset: number): number {
  'worklet';
  return (offset / (lines[lines.length - 1]! - lines[0]!)) * (lines.length - 1);
}

/** Trilinear interpolation over the neighbours that are known, or NaN. */
function interpolateValues(
  field: WindField,
  values: number[],
  hour: number,
  row: number,
  column: number,
): number {
  'worklet';
  let weightedSum = 0;
  let knownWeight = 0;
  for (let h = Math.floor(hour); h <= Math.ceil(hour); h++) {
    for (let r = Math.floor(row); r <= Math.ceil(row); r++) {
      for (let c = Math.floor(column); c <= Math.ceil(column); c++) {
        const value = values[(h * field.latitudes.length + r) * field.longitudes.length + c] ?? NaN;
        if (Number.isNaN(value)) continue;
        const weight =
          (1 - Math.abs(hour - h)) * (1 - Math.abs(row - r)) * (1 - Math.abs(column - c));
        weightedSum += value * weight;
        knownWeight += weight;
      }
    }
  }
  return knownWeight >= MIN_KNOWN_WEIGHT ? weightedSum / knownWeight : NaN;
}

/**
 * The wind at any position and fractional `hourIndex`, or null outside the field. It interpolates
 * vectors, so that 350° and 10° give north. A worklet: the arrows call it on the UI thread.
 */
export function sampleWind(
  field: WindField,
  position: Position,
  hourIndex: number,
): WindSample | null {
  'worklet';
  const { latitudes, longitudes } = field;
  const row = getLineIndex(latitudes, position.lat - latitudes[0]!);
  const column = getLineIndex(longitudes, wrapLongitude(position.lon - longitudes[0]!));
  const tolerance = 1e-9;
  if (row < -tolerance || row > latitudes.length - 1 + tolerance) return null;
  if (column < -tolerance || column > longitudes.length - 1 + tolerance) return null;

  const eastKmh = interpolateValues(field, field.eastKmh, hourIndex, row, column);
  if (Number.isNaN(eastKmh)) return null;
  const northKmh = interpolateValues(field, field.northKmh, hourIndex, row, column);
  const gustKmh = interpolateValues(field, field.gustKmh, hourIndex, row, column);
  return {
    windKmh: Math.hypot(eastKmh, northKmh),
    gustKmh: Number.isNaN(gustKmh) ? null : gustKmh,
    windDirDeg: (Math.atan2(eastKmh, northKmh) / RADIANS_PER_DEGREE + 180) % 360,
  };
}
