import type { Coordinates } from '../../../common/schemas/coordinates.schema.js';
import type { Mask } from './masks.js';

const KM_PER_DEGREE = 111.2;

/** An equirectangular projection around `origin`, in kilometres east and north of it. */
export class LocalPlane {
  private readonly kmPerLongitudeDegree: number;

  constructor(private readonly origin: Coordinates) {
    this.kmPerLongitudeDegree = KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  }

  project({ lat, lon }: Coordinates): { eastKm: number; northKm: number } {
    const wrappedLongitudeOffset = ((lon - this.origin.lon + 540) % 360) - 180;
    return {
      eastKm: wrappedLongitudeOffset * this.kmPerLongitudeDegree,
      northKm: (lat - this.origin.lat) * KM_PER_DEGREE,
    };
  }

  sampleMask(mask: Mask, eastKm: number, northKm: number): boolean {
    return mask(
      this.origin.lat + northKm / KM_PER_DEGREE,
      this.origin.lon + eastKm / this.kmPerLongitudeDegree,
    );
  }
}
