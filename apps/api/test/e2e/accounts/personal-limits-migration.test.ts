import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../../dev/database-admin.js';
import { connectDatabase } from '../../../src/common/database/database.js';
import { users } from '../../../src/modules/auth/auth.table.js';
import { selectRoutines } from '../../../src/modules/records/record-queries.js';
import { places } from '../../../src/modules/records/records.table.js';
import { generateDatabaseUrl } from '../../support/database-url.js';
import { buildPlace, buildRoutine, UPDATED_AT } from '../../support/record-builders.js';

const migrations = readMigrationFiles({
  migrationsFolder: fileURLToPath(new URL('../../../migrations', import.meta.url)),
}).map(({ sql }) => sql.join('\n'));
const limitsIndex = migrations.findIndex((sql) => sql.includes('ADD COLUMN "max_uv_index"'));

it('opens a routine from before the personal limits unchanged', async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl);
  onTestFinished(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });
  const ownerId = randomUUID();
  const place = buildPlace();
  await database.$client.query(migrations.slice(0, limitsIndex).join('\n'));
  await database
    .insert(users)
    .values({ id: ownerId, email: 'a@example.com', createdAt: UPDATED_AT });
  await database.insert(places).values({ ...place, ownerId });
  await database.$client.query(
    `insert into routines (owner_id, place_id, updated_at, tide_pref, temp_min_c, temp_max_c,
       wind_min_kmh, wind_max_kmh, max_rain_pct, travel_min, stay_min)
     values ($1, $2, $3, 'nearLow', 20, 30, 0, 25, 30, 30, 120)`,
    [ownerId, place.id, UPDATED_AT],
  );

  await database.$client.query(migrations.slice(limitsIndex).join('\n'));

  expect(await selectRoutines(database, ownerId)).toEqual([buildRoutine(place.id)]);
});
