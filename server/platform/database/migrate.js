import { readdirSync, readFileSync } from 'node:fs';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '../errors.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

export const migrationNames = () =>
  readdirSync(FOLDER).filter(file => file.endsWith('.sql'));

export const readMigration = name =>
  readFileSync(new URL(name, FOLDER), 'utf8');

const asMigration = name => ({
  up: connection => sql.raw(readMigration(name)).execute(connection),
});

function explain({ code, message }, results = []) {
  const failed = results.find(({ status }) => status === 'Error');
  if (failed) {
    return `The migration ${failed.migrationName} failed, and nothing was changed: ${message}`;
  }
  return /previously executed migration .* is missing/.test(message)
    ? 'A newer Potli has upgraded this database. Run that version, or restore a backup.'
    : `The database could not be opened: ${message || code}`;
}

/** Applies what is new in one transaction, under a lock. */
export async function migrate(db, names = migrationNames()) {
  const migrations = names.map(name => [name, asMigration(name)]);
  const migrator = new Migrator({
    db: db.kysely,
    provider: { getMigrations: async () => Object.fromEntries(migrations) },
    allowUnorderedMigrations: true,
  });
  const { error, results } = await migrator.migrateToLatest();
  if (error) {
    throw new OperatorError(explain(error, results), { cause: error });
  }
}
