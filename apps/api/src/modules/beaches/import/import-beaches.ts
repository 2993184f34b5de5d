import type { Database } from '../../../common/database/database.js';
import { splitIntoBatches, updateSearchableTable } from '../../../common/search/search-index.js';
import { locatePoints } from '../../towns/locate-points.js';
import { beaches } from '../beaches.table.js';
import { deleteBeaches, replaceBeaches } from '../replace-beaches.js';
import { mergeDuplicates } from './merge-duplicates.js';
import type { BeachCandidate, ParsedFeature } from './parse-feature.js';

/** Above the rank of every starter beach. */
const IMPORTED_BEACH_RANK = 1_000_000;

export interface ImportCounts {
  addedCount: number;
  refreshedCount: number;
  /** Stored beaches that the file now shows to be private, unnamed or duplicates. */
  removedCount: number;
  duplicateCount: number;
}

export type ProgressListener = (writtenCount: number, totalCount: number) => void;

/** A beach with names in more languages counts as better known. */
function addRank(beach: BeachCandidate) {
  return { ...beach, rank: IMPORTED_BEACH_RANK - beach.alternateNames.length };
}

/** Stores the beaches among `features` in one transaction. Rows from other files stay. */
export function importBeaches(
  database: Database,
  features: ParsedFeature[],
  onProgress?: ProgressListener,
): Promise<ImportCounts> {
  const featureIds = new Set(features.map(({ id }) => id));
  const candidates = features.flatMap(({ beach }) => beach ?? []);

  return updateSearchableTable(database, beaches, async (transaction) => {
    const storedBeaches = await transaction.select().from(beaches).orderBy(beaches.id);
    const replacedIds = storedBeaches.map(({ id }) => id).filter((id) => featureIds.has(id));
    const { uniqueBeaches, changedStoredBeaches } = mergeDuplicates(
      candidates,
      storedBeaches.filter(({ id }) => !featureIds.has(id)),
    );

    await deleteBeaches(transaction, replacedIds);
    await replaceBeaches(transaction, changedStoredBeaches);
    let writtenCount = 0;
    for (const batch of splitIntoBatches(uniqueBeaches)) {
      await replaceBeaches(transaction, await locatePoints(transaction, batch.map(addRank)));
      writtenCount += batch.length;
      onProgress?.(writtenCount, uniqueBeaches.length);
    }

    const uniqueIds = new Set(uniqueBeaches.map(({ id }) => id));
    const refreshedCount = replacedIds.filter((id) => uniqueIds.has(id)).length;
    return {
      addedCount: uniqueBeaches.length - refreshedCount,
      refreshedCount,
      removedCount: replacedIds.length - refreshedCount,
      duplicateCount: candidates.length - uniqueBeaches.length,
    };
  });
}
