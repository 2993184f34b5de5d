import { join } from 'node:path';

/** Resolves a path inside the third-party data that SANDGLASS_DATA_DIRECTORY names. */
export function resolveDataPath(...segments: string[]): string {
  const dataDirectory = process.env.SANDGLASS_DATA_DIRECTORY;
  if (!dataDirectory) throw new Error('SANDGLASS_DATA_DIRECTORY is not set.');
  return join(dataDirectory, ...segments);
}
