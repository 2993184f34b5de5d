import {
  getScreenPoint,
  getWorldSize,
  projectPosition,
  unprojectPoint,
  wrapLongitude,
  type MapRegion,
  type Point,
  type Position,
} from '../map/mercator';

/** The distance between arrows, in points, at a whole zoom level. */
const ARROW_SPACING = 52;

export interface Viewport {
  width: number;
  height: number;
  /** Where the region's centre is on screen. */
  center: Point;
}

export interface ArrowAnchor extends Point {
  position: Position;
}

/**
 * The lattice step, as a fraction of the world. It halves with each zoom level, so zooming in
 * adds arrows between the existing ones and none leaves its coordinates.
 */
function getLatticeStep(zoom: number): number {
  'worklet';
  return ARROW_SPACING / getWorldSize(Math.round(zoom));
}

function getNodePosition(origin: Point, step: number, column: number, row: number): Position {
  'worklet';
  return unprojectPoint({ x: origin.x + column * step, y: origin.y + row * step });
}

/** The visible nodes of the lattice through `origin`, except the origin, which has a marker. */
export function listArrowAnchors(
  origin: Position,
  region: MapRegion,
  viewport: Viewport,
): ArrowAnchor[] {
  'worklet';
  const originPoint = projectPosition(origin);
  const step = getLatticeStep(region.zoom);
  const spacing = step * getWorldSize(region.zoom);
  const { x: originX, y: originY } = getScreenPoint(origin, region, viewport.center);
  const anchors: ArrowAnchor[] = [];
  // One node past each edge, so that an arrow slides off the screen instead of vanishing.
  const lastRow = Math.ceil((viewport.height - originY) / spacing);
  const lastColumn = Math.ceil((viewport.width - originX) / spacing);
  for (let row = Math.floor(-originY / spacing); row <= lastRow; row++) {
    for (let column = Math.floor(-originX / spacing); column <= lastColumn; column++) {
      if (row === 0 && column === 0) continue;
      anchors.push({
        x: originX + column * spacing,
        y: originY + row * spacing,
        position: getNodePosition(originPoint, step, column, row),
      });
    }
  }
  return anchors;
}

/** The node nearest to a tap, which is `origin` itself for a tap on the marker. */
export function findNearestNode(origin: Position, zoom: number, tap: Position): Position {
  const originPoint = projectPosition(origin);
  const step = getLatticeStep(zoom);
  const column = Math.round(wrapLongitude(tap.lon - origin.lon) / 360 / step);
  const row = Math.round((projectPosition(tap).y - originPoint.y) / step);
  return column === 0 && row === 0 ? origin : getNodePosition(originPoint, step, column, row);
}
