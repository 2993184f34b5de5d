import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import {
  CELLS_PER_DEGREE,
  COLUMN_COUNT,
  getMaskUrl,
  ROW_COUNT,
  type MaskName,
} from './mask-format.js';

/** Whether a point's cell is set. `lat` is clamped at the poles and `lon` wraps around. */
export type Mask = (lat: number, lon: number) => boolean;

/** Decodes the file in place, so that each row holds the columns at which its runs end. */
function readRuns(name: MaskName): { runEnds: Uint32Array; rowOffsets: Uint32Array } {
  const bytes = brotliDecompressSync(readFileSync(getMaskUrl(name)));
  const runEnds = new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length / 4);
  const rowOffsets = new Uint32Array(ROW_COUNT + 1);
  for (let row = 0; row < ROW_COUNT; row++) {
    const offset = rowOffsets[row]!;
    const nextOffset = offset + 1 + runEnds[offset]!;
    for (let index = offset + 2; index < nextOffset; index++) {
      runEnds[index]! += runEnds[index - 1]!;
    }
    rowOffsets[row + 1] = nextOffset;
  }
  return { runEnds, rowOffsets };
}

function loadMask(name: MaskName): Mask {
  const { runEnds, rowOffsets } = readRuns(name);
  return (lat, lon) => {
    const row = Math.min(Math.max(Math.floor((lat + 90) * CELLS_PER_DEGREE), 0), ROW_COUNT - 1);
    const unwrappedColumn = Math.floor((lon + 180) * CELLS_PER_DEGREE);
    const column = unwrappedColumn - Math.floor(unwrappedColumn / COLUMN_COUNT) * COLUMN_COUNT;
    const firstRunIndex = rowOffsets[row]! + 1;
    let low = firstRunIndex;
    let high = rowOffsets[row + 1]!;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (runEnds[middle]! <= column) low = middle + 1;
      else high = middle;
    }
    return (low - firstRunIndex) % 2 === 1;
  };
}

/** Water outside OpenStreetMap's coastline, which cuts across many estuaries at their mouths. */
export const isSea = loadMask('sea');
/** Water inside the coastline that the tide reaches. */
export const isEstuary = loadMask('estuary');
/** Lakes near the coast that touch neither the sea nor an estuary. */
export const isLake = loadMask('lake');
