export type MaskName = 'sea' | 'estuary' | 'lake';

/**
 * A mask is a run-length encoded world raster: Brotli-compressed little-endian uint32 values. Each
 * row, from south to north, is its run count followed by the run lengths, which alternate between
 * unset and set cells and start with unset ones at 180° W.
 */
export function getMaskUrl(name: MaskName): URL {
  return new URL(`../../../../data/${name}-mask.bin.br`, import.meta.url);
}

/** Cells of about 280 m resolve the barrier islands that separate a lagoon from the ocean. */
export const CELLS_PER_DEGREE = 400;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
