import FlatQueue from 'flatqueue';
import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import { LocalPlane } from './local-plane.js';
import { isEstuary, isSea, type Mask } from './masks.js';

/** Land is costly, not impassable: gauges and map pins often lie on land cells of the mask. */
const LAND_COST_FACTOR = 8;

const GRID_RADIUS_KM = 170;
const CENTER_INDEX = 50;
const GRID_SIZE = 2 * CENTER_INDEX + 1;
const AXIS_STRETCH = 4.2;

/** Grid lines are 0.4 km apart at the origin and 14 km apart at the edge. */
const AXIS_KM = Float64Array.from(
  { length: GRID_SIZE },
  (_, index) =>
    (GRID_RADIUS_KM * Math.sinh((index / CENTER_INDEX - 1) * AXIS_STRETCH)) /
    Math.sinh(AXIS_STRETCH),
);

const isTidalWater: Mask = (lat, lon) => isSea(lat, lon) || isEstuary(lat, lon);

function sampleCostFactors(plane: LocalPlane): Uint8Array {
  return new Uint8Array(GRID_SIZE ** 2).map((_, node) =>
    plane.sampleMask(
      isTidalWater,
      AXIS_KM[node % GRID_SIZE]!,
      AXIS_KM[Math.floor(node / GRID_SIZE)]!,
    )
      ? 1
      : LAND_COST_FACTOR,
  );
}

/** Dijkstra's algorithm from the centre node, with eight neighbours per node. */
function computePathCosts(costFactors: Uint8Array): Float64Array {
  const pathCosts = new Float64Array(costFactors.length).fill(Infinity);
  const centerNode = CENTER_INDEX * GRID_SIZE + CENTER_INDEX;
  const queue = new FlatQueue<number>();
  pathCosts[centerNode] = 0;
  queue.push(centerNode, 0);
  while (queue.length > 0) {
    const pathCost = queue.peekValue()!;
    const node = queue.pop()!;
    if (pathCost > pathCosts[node]!) continue;
    const row = Math.floor(node / GRID_SIZE);
    const column = node % GRID_SIZE;
    for (let y = Math.max(row - 1, 0); y <= Math.min(row + 1, GRID_SIZE - 1); y++) {
      for (let x = Math.max(column - 1, 0); x <= Math.min(column + 1, GRID_SIZE - 1); x++) {
        const neighbor = y * GRID_SIZE + x;
        const stepKm = Math.sqrt(
          (AXIS_KM[x]! - AXIS_KM[column]!) ** 2 + (AXIS_KM[y]! - AXIS_KM[row]!) ** 2,
        );
        const cost = pathCost + (stepKm * (costFactors[node]! + costFactors[neighbor]!)) / 2;
        if (cost < pathCosts[neighbor]!) {
          pathCosts[neighbor] = cost;
          queue.push(neighbor, cost);
        }
      }
    }
  }
  return pathCosts;
}

/** Returns the indexes of the grid lines on both sides of `offsetKm`. */
function findEnclosingIndexes(offsetKm: number): number[] {
  const index = AXIS_KM.findIndex((lineKm) => lineKm > offsetKm);
  return index === -1 ? [GRID_SIZE - 1] : [Math.max(index - 1, 0), index];
}

/**
 * Returns a function that measures the shortest path from `origin` to a target within 150 km,
 * in kilometres of water. It is long across an isthmus, where the straight distance is short.
 */
export function createWaterDistanceMeasure(origin: Coordinates): (target: Coordinates) => number {
  const plane = new LocalPlane(origin);
  const pathCosts = computePathCosts(sampleCostFactors(plane));
  return (target) => {
    const { eastKm, northKm } = plane.project(target);
    const costsByCorner = findEnclosingIndexes(northKm).flatMap((y) =>
      findEnclosingIndexes(eastKm).map(
        (x) =>
          pathCosts[y * GRID_SIZE + x]! + Math.hypot(AXIS_KM[x]! - eastKm, AXIS_KM[y]! - northKm),
      ),
    );
    return Math.min(...costsByCorner);
  };
}
