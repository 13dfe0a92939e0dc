import { readdirSync, readFileSync } from 'node:fs';
import { Migrator, sql } from 'kysely';

export const MIGRATIONS_FOLDER = new URL('../../migrations/', import.meta.url);

const asMigration = file => ({
  up: connection =>
    sql
      .raw(readFileSync(new URL(file, MIGRATIONS_FOLDER), 'utf8'))
      .execute(connection),
});

const provider = {
  getMigrations: async () =>
    Object.fromEntries(
      readdirSync(MIGRATIONS_FOLDER).map(file => [file, asMigration(file)]),
    ),
};

/** Applies what is new in one transaction, under a lock. Gives the names applied. */
export async function migrate(db) {
  const migrator = new Migrator({
    db: db.kysely,
    provider,
    allowUnorderedMigrations: true,
  });
  const { error, results } = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
  return results.map(result => result.migrationName);
}
