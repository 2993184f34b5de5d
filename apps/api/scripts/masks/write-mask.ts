import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brotliCompressSync } from 'node:zlib';
import type { GeometryCollection, MultiPolygon, Position } from 'geojson';
import {
  CELLS_PER_DEGREE,
  getMaskUrl,
  ROW_COUNT,
  type MaskName,
} from '../../src/modules/tides/coast/mask-format.js';

/** The outer ring, then the holes. */
export type Polygon = Position[][];
type Span = [startColumn: number, endColumn: number];

export function loadPolygons(layer: 'seas' | 'rivers' | 'lakes'): Polygon[] {
  const loadLayer = createRequire(import.meta.url)(
    `@geo-maps/earth-${layer}-100m`,
  ) as () => GeometryCollection<MultiPolygon>;
  return loadLayer().geometries.flatMap((geometry) => geometry.coordinates);
}

/** Converts a position to raster units in which cell centres are whole numbers. */
function projectPosition(position: Position): { x: number; y: number } {
  return {
    x: (position[0]! + 180) * CELLS_PER_DEGREE - 0.5,
    y: (position[1]! + 90) * CELLS_PER_DEGREE - 0.5,
  };
}

/** Returns, for each row, the columns at which the rings of `polygon` cross it. */
function findCrossings(polygon: Polygon): Map<number, number[]> {
  const crossings = new Map<number, number[]>();
  for (const ring of polygon) {
    const vertices = ring.map(projectPosition);
    for (let index = 1; index < vertices.length; index++) {
      const from = vertices[index - 1]!;
      const to = vertices[index]!;
      for (let row = Math.ceil(Math.min(from.y, to.y)); row < Math.max(from.y, to.y); row++) {
        const x = from.x + ((to.x - from.x) * (row - from.y)) / (to.y - from.y);
        if (!crossings.has(row)) crossings.set(row, []);
        crossings.get(row)!.push(Math.ceil(x));
      }
    }
  }
  return crossings;
}

/** Encodes the union of `spans`, which overlap where polygons do. */
function encodeRow(spans: Span[]): number[] {
  const runEnds: number[] = [];
  for (const [start, end] of spans.sort(([first], [second]) => first - second)) {
    const previousEnd = runEnds.at(-1) ?? -1;
    if (start <= previousEnd) runEnds[runEnds.length - 1] = Math.max(previousEnd, end);
    else if (start < end) runEnds.push(start, end);
  }
  return [runEnds.length, ...runEnds.map((column, index) => column - (runEnds[index - 1] ?? 0))];
}

/** The polygons take seconds and hundreds of megabytes to parse, so the server reads a raster. */
export function writeMask(name: MaskName, polygons: Polygon[]): void {
  const spansByRow = Array.from({ length: ROW_COUNT }, (): Span[] => []);
  for (const polygon of polygons) {
    for (const [row, columns] of findCrossings(polygon)) {
      columns.sort((first, second) => first - second);
      for (let index = 0; index < columns.length; index += 2) {
        spansByRow[row]!.push([columns[index]!, columns[index + 1]!]);
      }
    }
  }
  const values = Uint32Array.from(spansByRow.flatMap(encodeRow));
  writeFileSync(getMaskUrl(name), brotliCompressSync(values));
}
