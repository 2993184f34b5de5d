export interface Position {
  lat: number;
  lon: number;
}

/** A map's centre and Web Mercator zoom level: the world is `256 × 2^zoom` points wide. */
export interface MapRegion extends Position {
  zoom: number;
}

export interface Point {
  x: number;
  y: number;
}

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

// These functions are worklets, so that map overlays can project on the UI thread.

/** Brings a longitude, or a difference of longitudes, into [−180, 180). */
export function wrapLongitude(lon: number): number {
  'worklet';
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** The Mercator position, as fractions of the world from its north-west corner. */
export function projectPosition({ lat, lon }: Position): Point {
  'worklet';
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI) };
}

export function unprojectPoint({ x, y }: Point): Position {
  'worklet';
  const latitudeRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latitudeRadians / RADIANS_PER_DEGREE, lon: wrapLongitude((x - 0.5) * 360) };
}

/** Where `position` is on screen while the centre of `region` is at `center`. */
export function getScreenPoint(position: Position, region: MapRegion, center: Point): Point {
  'worklet';
  const worldSize = getWorldSize(region.zoom);
  return {
    x: center.x + (wrapLongitude(position.lon - region.lon) / 360) * worldSize,
    y: center.y + (projectPosition(position).y - projectPosition(region).y) * worldSize,
  };
}

interface MapBounds {
  north: number;
  south: number;
  centerLon: number;
  /** Negative when the bounds cross the antimeridian. */
  lonSpan: number;
}

/** The region that shows `bounds` across `width` points. Its latitude is not the bounds' mean. */
export function getRegionFromBounds(bounds: MapBounds, width: number): MapRegion {
  const { north, south, centerLon: lon, lonSpan } = bounds;
  const northPoint = projectPosition({ lat: north, lon });
  const southPoint = projectPosition({ lat: south, lon });
  const center = unprojectPoint({ x: northPoint.x, y: (northPoint.y + southPoint.y) / 2 });
  const worldFraction = (lonSpan < 0 ? lonSpan + 360 : lonSpan) / 360;
  return { ...center, zoom: Math.log2(width / worldFraction / TILE_SIZE) };
}
