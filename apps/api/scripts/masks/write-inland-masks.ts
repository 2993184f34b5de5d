import { stations } from '@neaps/tide-database';
import type { Position } from 'geojson';
import { measureDistanceKm } from '../../src/common/geo/measure-distance.js';
import type { Coordinates } from '../../src/common/schemas/coordinates.schema.js';
import { isSeaWithin } from '../../src/modules/tides/coast/exposure.js';
import { isSea } from '../../src/modules/tides/coast/masks.js';
import { hasTide } from '../../src/modules/tides/prediction/station-curve.js';
import {
  getStationCoordinates,
  isUsableStation,
} from '../../src/modules/tides/stations/nearby-stations.js';
import { loadPolygons, writeMask, type Polygon } from './write-mask.js';

/** The outlines are simplified, so two that pass through one cell of this size count as touching. */
const CONTACT_CELL_DEGREES = 0.01;
/** Water outside the cells of this size that hold or adjoin a coastline is omitted. */
const COAST_CELL_DEGREES = 0.3;
/** A gauge nearer to the sea can stand outside the lock or dam of a tideless lake. */
const MIN_RIVER_GAUGE_SEA_DISTANCE_KM = 2;
const MAX_GAUGE_SHORE_DISTANCE_KM = 0.5;
/** A smaller polygon is a pond, or a fragment of a river. */
const MIN_LAKE_OUTLINE_CELL_COUNT = 10;
const COLUMN_STRIDE = 100_000;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * COLUMN_STRIDE + column),
);

interface WaterBody {
  polygon: Polygon;
  outlineCells: number[];
  touchesSea: boolean;
}

function getCell([lon, lat]: Position, cellDegrees: number): number {
  return Math.floor(lat! / cellDegrees) * COLUMN_STRIDE + Math.floor(lon! / cellDegrees);
}

function expandCells(cells: Iterable<number>): Set<number> {
  return new Set([...cells].flatMap((cell) => NEIGHBOR_OFFSETS.map((offset) => cell + offset)));
}

/** Returns positions along the outer ring, at most half a contact cell apart. */
function sampleOutline([ring]: Polygon): Position[] {
  return ring!.slice(1).flatMap(([lon, lat], index) => {
    const lonOffset = ring![index]![0]! - lon!;
    const latOffset = ring![index]![1]! - lat!;
    const length = Math.ceil((2 * Math.hypot(lonOffset, latOffset)) / CONTACT_CELL_DEGREES);
    return Array.from({ length }, (_, step) => [
      lon! + (lonOffset * step) / length,
      lat! + (latOffset * step) / length,
    ]);
  });
}

function isBesideSea([lon, lat]: Position): boolean {
  const offsets = [-CONTACT_CELL_DEGREES, 0, CONTACT_CELL_DEGREES];
  return offsets.some((north) => offsets.some((east) => isSea(lat! + north, lon! + east)));
}

function loadCoastalWater(layer: 'rivers' | 'lakes', coastCells: Set<number>): WaterBody[] {
  return loadPolygons(layer)
    .filter(([ring]) => ring!.some((vertex) => coastCells.has(getCell(vertex, COAST_CELL_DEGREES))))
    .map((polygon) => {
      const outline = sampleOutline(polygon);
      const cells = new Set(outline.map((position) => getCell(position, CONTACT_CELL_DEGREES)));
      return { polygon, outlineCells: [...cells], touchesSea: outline.some(isBesideSea) };
    });
}

function findCoastCells(): Set<number> {
  const vertices = loadPolygons('seas').flat(2);
  return expandCells(new Set(vertices.map((vertex) => getCell(vertex, COAST_CELL_DEGREES))));
}

function findRiverGauges(): Coordinates[] {
  return stations
    .filter(isUsableStation)
    .filter((gauge) => !isSeaWithin(getStationCoordinates(gauge), MIN_RIVER_GAUGE_SEA_DISTANCE_KM))
    .filter(hasTide)
    .map(getStationCoordinates);
}

function touchesCells({ outlineCells }: WaterBody, cells: Set<number>): boolean {
  return outlineCells.some((cell) => cells.has(cell));
}

function selectGaugedWater(bodies: WaterBody[], gauges: Coordinates[]): WaterBody[] {
  const gaugeCells = expandCells(
    gauges.map(({ lat, lon }) => getCell([lon, lat], CONTACT_CELL_DEGREES)),
  );
  const isAtGauge = ([lon, lat]: Position) =>
    gauges.some(
      (gauge) => measureDistanceKm(gauge, { lat: lat!, lon: lon! }) <= MAX_GAUGE_SHORE_DISTANCE_KM,
    );
  return bodies
    .filter((body) => touchesCells(body, gaugeCells))
    .filter(({ polygon }) => sampleOutline(polygon).some(isAtGauge));
}

/** Returns `seeds` and the `rivers` that a chain of touching rivers joins to them. */
function findConnectedWater(seeds: WaterBody[], rivers: WaterBody[]): WaterBody[] {
  const riversByCell = new Map<number, WaterBody[]>();
  for (const river of rivers) {
    for (const cell of river.outlineCells) {
      riversByCell.set(cell, [...(riversByCell.get(cell) ?? []), river]);
    }
  }
  // Iteration over a set also visits the entries that are added meanwhile.
  const connected = new Set(seeds);
  for (const { outlineCells } of connected) {
    for (const cell of expandCells(outlineCells)) {
      riversByCell.get(cell)?.forEach((river) => connected.add(river));
    }
  }
  return [...connected];
}

const coastCells = findCoastCells();
const rivers = loadCoastalWater('rivers', coastCells);
// This layer also holds lagoons and some reaches of rivers.
const lakes = loadCoastalWater('lakes', coastCells);

const estuaries = findConnectedWater(
  [
    ...rivers.filter(({ touchesSea }) => touchesSea),
    ...selectGaugedWater([...rivers, ...lakes], findRiverGauges()),
  ],
  rivers,
);
const estuaryCells = new Set(estuaries.flatMap(({ outlineCells }) => outlineCells));
const enclosedLakes = lakes
  .filter(({ outlineCells }) => outlineCells.length >= MIN_LAKE_OUTLINE_CELL_COUNT)
  .filter((lake) => !lake.touchesSea && !touchesCells(lake, estuaryCells));

writeMask(
  'estuary',
  estuaries.map(({ polygon }) => polygon),
);
writeMask(
  'lake',
  enclosedLakes.map(({ polygon }) => polygon),
);
