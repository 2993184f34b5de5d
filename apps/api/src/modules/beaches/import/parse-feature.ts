import { createHash } from 'node:crypto';
import { z } from 'zod';
import { createNameKey, splitIntoWords } from '../../../common/search/search-text.js';
import type { BeachRecord } from '../replace-beaches.js';
import { findFeaturePosition } from './find-feature-position.js';

/** A beach's name becomes the name of a saved place, which has this limit. */
const MAX_NAME_LENGTH = 80;
const OSM_ID = /^(node|way|relation)\/\d{1,20}$/;
const NAME_TAG = /^(name:[a-z]{2,3}(-\w+)*|(alt|int|loc|official|short)_name(:[a-z]{2,3})?)$/;

const PRIVATE_ACCESS_VALUES = ['private', 'no', 'customers', 'members', 'military'];
/** Most private beaches have no `access` tag, but many say so in their name. */
const PRIVATE_NAME_WORD = /^(private|privad[ao]|privat[ao]|privee?|privatstrand|h?otel|resorts?)$/;

export const SKIP_REASONS = {
  notBeach: 'not tagged natural=beach',
  invalidGeometry: 'no valid geometry in WGS 84 longitude and latitude',
  unnamed: 'no name, or only a generic one such as "Beach"',
  longName: `name longer than ${MAX_NAME_LENGTH} characters`,
  private: 'private, or part of a hotel or resort',
};

export type SkipReason = keyof typeof SKIP_REASONS;
export type BeachCandidate = Pick<BeachRecord, 'id' | 'name' | 'alternateNames' | 'lat' | 'lon'>;
export type ParsedFeature =
  | { id: string; beach: BeachCandidate; skipReason?: undefined }
  | { id?: string; beach?: undefined; skipReason: SkipReason };

/** Control characters and lone surrogates, which PostgreSQL rejects, become spaces. */
const tagValueSchema = z
  .string()
  .transform((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
  .transform((text) => text.normalize())
  .catch('');

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), tagValueSchema),
  geometry: z.unknown().optional(),
});

type Tags = z.infer<typeof featureSchema>['properties'];

/** The local name first. A tag separates several values with semicolons. */
function collectNames(tags: Tags): string[] {
  const otherTags = Object.keys(tags).filter((tag) => NAME_TAG.test(tag));
  const names = ['name', 'name:en', ...otherTags.sort()]
    .flatMap((tag) => tags[tag]?.split(';') ?? [])
    .map((name) => name.trim());
  return [...new Set(names)].filter((name) => createNameKey(name) !== '');
}

function isPrivate(tags: Tags, names: string[]): boolean {
  if (tags.access) return PRIVATE_ACCESS_VALUES.includes(tags.access.toLowerCase());
  return names.flatMap(splitIntoWords).some((word) => PRIVATE_NAME_WORD.test(word));
}

/** Other ids, such as row numbers, repeat across files, so the content identifies the beach. */
function createContentId(...fields: unknown[]): string {
  return `hash/${createHash('sha256').update(fields.join()).digest('hex').slice(0, 16)}`;
}

export function parseFeature(feature: unknown): ParsedFeature {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return { skipReason: 'notBeach' };
  const tags = data.properties;
  const osmId = [data.id, tags['@id']].map(String).find((id) => OSM_ID.test(id));
  if (tags.natural?.toLowerCase() !== 'beach') return { id: osmId, skipReason: 'notBeach' };

  // No id is returned here, so that a damaged export does not remove a stored beach.
  const position = findFeaturePosition(data.geometry);
  if (!position) return { skipReason: 'invalidGeometry' };

  const names = collectNames(tags);
  const id = osmId ?? createContentId(names[0], position.lat, position.lon);
  if (names.length === 0) return { id, skipReason: 'unnamed' };
  if (isPrivate(tags, names)) return { id, skipReason: 'private' };
  const [name, ...alternateNames] = names.filter(({ length }) => length <= MAX_NAME_LENGTH);
  if (!name) return { id, skipReason: 'longName' };
  return { id, beach: { id, name, alternateNames, ...position } };
}
