import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseFeature } from '../../../src/modules/beaches/import/parse-feature.js';
import { createBeachFeature } from '../../support/beach-features.js';

const parseBeach = (...parameters: Parameters<typeof createBeachFeature>) =>
  parseFeature(createBeachFeature(...parameters));

/** Builds a closed ring from "lon lat" pairs. */
function createRing(...positions: string[]): number[][] {
  return [...positions, positions[0] ?? ''].map((position) => position.split(' ').map(Number));
}

describe('position', () => {
  const square = createRing('0 0', '2 0', '2 4', '0 4');

  it.each([
    { type: 'Point', coordinates: [1, 2, 30] },
    { type: 'Polygon', coordinates: [square] },
    { type: 'MultiPolygon', coordinates: [[square]] },
  ])('is the middle of a $type', (geometry) => {
    expect(parseBeach('Areia', { geometry }).beach).toMatchObject({ lon: 1, lat: 2 });
  });

  it('reads coordinates that are written as text', () => {
    const geometry = { type: 'Point', coordinates: ['-8.87', '37.95'] };
    expect(parseBeach('Areia', { geometry }).beach).toMatchObject({ lon: -8.87, lat: 37.95 });
  });

  it('is on a crescent, not in the bay that it encloses', () => {
    const crescent = createRing('0 0', '9 0', '9 1', '1 1', '1 8', '9 8', '9 9', '0 9');
    const { beach } = parseBeach('Areia', {
      geometry: { type: 'Polygon', coordinates: [crescent] },
    });
    expect(crescent).toContainEqual([beach?.lon, beach?.lat]);
  });

  it.each([
    ['missing', null],
    ['projected', { type: 'Point', coordinates: [-987_000, 4_570_000] }],
    ['an open ring', { type: 'Polygon', coordinates: [square.slice(0, 4)] }],
  ])('is invalid when the geometry is %s', (_description, geometry) => {
    expect(parseBeach('Areia', { geometry }).skipReason).toBe('invalidGeometry');
  });
});

describe('names', () => {
  it('collects names in other languages and alternate names', () => {
    const tags = { 'name:de': 'Sandbucht', alt_name: 'Areal; Areinha', 'name:etymology': 'sand' };
    const { beach } = parseBeach('Areia', { tags });
    expect(beach?.alternateNames).toEqual(['Areal', 'Areinha', 'Sandbucht']);
  });

  it('falls back to the English name', () => {
    const tags = { 'name:de': 'Sandbucht', 'name:en': 'Sandy Cove' };
    expect(parseBeach(undefined, { tags }).beach?.name).toBe('Sandy Cove');
  });

  it('replaces control characters and surplus spaces', () => {
    expect(parseBeach(' Areia\0\n Branca\ud800').beach?.name).toBe('Areia Branca');
  });

  it.each([undefined, ' ', 'Beach', 'La Playa'])('skips the name %j as unnamed', (name) => {
    expect(parseBeach(name).skipReason).toBe('unnamed');
  });

  it('skips a name that is too long for a saved place', () => {
    expect(parseBeach('x'.repeat(81)).skipReason).toBe('longName');
  });
});

describe('access', () => {
  it.each(['private', 'customers', 'no'])('skips access=%s', (access) => {
    expect(parseBeach('Areia', { tags: { access } }).skipReason).toBe('private');
  });

  it.each(['Areia Resort', 'Plage privée', 'Hôtel Areia'])('skips %j without a tag', (name) => {
    expect(parseBeach(name).skipReason).toBe('private');
  });

  it('trusts access=yes over the name', () => {
    expect(parseBeach('Hotel Cove', { tags: { access: 'yes' } }).beach?.name).toBe('Hotel Cove');
  });
});

describe('id', () => {
  it('is the OpenStreetMap id', () => {
    expect(parseBeach('Areia', { id: 'way/12' }).id).toBe('way/12');
  });

  it('differs for two beaches that share a row number', () => {
    expect(parseBeach('Areia', { id: '1' }).id).not.toBe(parseBeach('Duna', { id: '1' }).id);
  });
});

it('skips a feature that is not tagged as a beach', () => {
  expect(parseBeach('Areia', { tags: { natural: 'cliff' } }).skipReason).toBe('notBeach');
});

it('skips any JSON value that is not a feature', () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    expect(parseFeature(value).skipReason).toBe('notBeach');
  });
  fc.assert(property, { seed: 1 });
});
