import { readdirSync, readFileSync } from 'node:fs';
import { OperatorError } from '../errors.js';
import { sql } from './sql.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

// Every release must use this table and this lock, since two may start on one database.
const APPLIED = sql.id('kysely_migration');
const LOCK = '3853314791062309107';

export const migrationNames = () =>
  readdirSync(FOLDER).filter(file => file.endsWith('.sql'));

export const readMigration = name =>
  readFileSync(new URL(name, FOLDER), 'utf8');

async function appliedNames(db) {
  const { isNew } =
    await db.one`select to_regclass(${APPLIED.text}) is null as is_new`;
  if (isNew) {
    await db.run`create table ${APPLIED} (name varchar(255) primary key, timestamp varchar(255) not null)`;
  }
  return (await db.many`select name from ${APPLIED}`).map(({ name }) => name);
}

async function apply(db, name) {
  await db.run`${sql.raw(readMigration(name))}`.catch(cause => {
    throw new OperatorError(
      `The migration ${name} failed, and nothing was changed: ${cause.message}`,
      { cause },
    );
  });
  await db.run`insert into ${APPLIED} values (${name}, now())`;
}

async function applyNew(db, names) {
  await db.run`select pg_advisory_xact_lock(${LOCK}::text::bigint)`;
  const applied = await appliedNames(db);
  if (applied.some(name => !names.includes(name))) {
    throw new OperatorError(
      'A newer Potli has upgraded this database. Run that version, or restore a backup.',
    );
  }
  for (const name of names.filter(each => !applied.includes(each)).sort()) {
    await apply(db, name);
  }
}

/** Applies what is new in one transaction, under a lock. */
export const migrate = (db, names = migrationNames()) =>
  db
    .transaction(() => applyNew(db, names))
    .catch(cause => {
      throw cause instanceof OperatorError
        ? cause
        : new OperatorError(
            `The database could not be opened: ${cause.message || cause.code}`,
            { cause },
          );
    });
