import {
  boolean,
  date,
  doublePrecision,
  foreignKey,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from '../../common/database/instant.column.js';
import { referenceUser } from '../auth/auth.table.js';
import type { Routine, WindDirection } from './routine.schema.js';

// Clients choose the ids. Every key starts with the owner, so an id that another user has chosen
// names a different row, and neither user can learn of or change the other's.

export const places = pgTable(
  'places',
  {
    ownerId: referenceUser().notNull(),
    id: uuid().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    beachSourceId: text(),
    timezone: text().notNull(),
    order: integer().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

function definePlaceChildColumns() {
  return { ownerId: uuid().notNull(), placeId: uuid().notNull(), updatedAt: instant().notNull() };
}

function referencePlace(table: { ownerId: PgColumn; placeId: PgColumn }) {
  return foreignKey({
    columns: [table.ownerId, table.placeId],
    foreignColumns: [places.ownerId, places.id],
  }).onDelete('cascade');
}

export const routines = pgTable(
  'routines',
  {
    ...definePlaceChildColumns(),
    tidePref: text().$type<Routine['tidePref']>().notNull(),
    tempMinC: doublePrecision().notNull(),
    tempMaxC: doublePrecision().notNull(),
    windMinKmh: doublePrecision().notNull(),
    windMaxKmh: doublePrecision().notNull(),
    maxRainPct: integer().notNull(),
    travelMin: integer().notNull(),
    stayMin: integer().notNull(),
    earliestLeaveTime: text(),
    latestHomeTime: text(),
    maxUvIndex: doublePrecision(),
    maxGustKmh: doublePrecision(),
    maxWaveM: doublePrecision(),
    windDirections: text().array().$type<WindDirection[]>(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.placeId] }), referencePlace(table)],
);

export const reminders = pgTable(
  'reminders',
  {
    ...definePlaceChildColumns(),
    enabled: boolean().notNull(),
    leadMin: integer().notNull(),
    date: date(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.placeId] }), referencePlace(table)],
);

export const trips = pgTable(
  'trips',
  {
    ...definePlaceChildColumns(),
    id: uuid().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] }), referencePlace(table)],
);

/** The ids of deleted places and trips. They never expire: a phone can be offline for any time. */
export const tombstones = pgTable(
  'tombstones',
  {
    ownerId: referenceUser().notNull(),
    kind: text({ enum: ['place', 'trip'] }).notNull(),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.kind, table.id] })],
);
