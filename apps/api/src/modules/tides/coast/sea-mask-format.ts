/**
 * The sea mask is a run-length encoded world raster: Brotli-compressed little-endian uint32
 * values. Each row, from south to north, is its run count followed by the run lengths, which
 * alternate between land and sea and start with land at 180° W.
 */
export const SEA_MASK_URL = new URL('../../../../data/sea-mask.bin.br', import.meta.url);

/** Cells of about 280 m resolve the barrier islands that separate a lagoon from the ocean. */
export const CELLS_PER_DEGREE = 400;
export const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
