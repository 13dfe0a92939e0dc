import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setClock } from '../../harness/clock.js';
import { openDatabase, sql } from '../../server/platform/database/index.js';
import {
  migrate,
  migrationNames,
  readMigration,
} from '../../server/platform/database/migrate.js';
import { createLog } from '../../server/platform/log.js';
import {
  readSettings,
  storageSettings,
} from '../../server/platform/settings.js';
import { contentsOf, listTables } from '../support/contents.js';

const PAGES = [
  '/me',
  '/addresses',
  '/bank-links',
  '/bills',
  '/bookings',
  '/cart',
  '/orders',
  '/payments',
  '/recharges',
  '/tickets',
  '/transactions',
  '/wallet/statement',
  '/watchlist',
];

const standInsFolder = env => join(env.DATA_DIR, 'stand-ins');

export const digestOf = migration =>
  createHash('sha256').update(readMigration(migration)).digest('hex');

// The time of reading, and addresses, which hold a port, differ from run to run.
const onlyWhatLasts = (key, value) =>
  key === 'asOf' || value?.startsWith?.('http://') ? null : value;

/** What a shopper is shown of their own records, by path. */
export async function pagesOf(shopper) {
  const pages = await Promise.all(
    PAGES.map(async path => [path, await shopper.get(path)]),
  );
  return JSON.parse(JSON.stringify(Object.fromEntries(pages), onlyWhatLasts));
}

async function statementsThatFill(db) {
  const columnsOf = new Map(
    (await listTables(db)).map(({ name, columns }) => [name, columns]),
  );
  const sequences =
    await db.many`select sequencename as name, last_value from pg_sequences where last_value is not null`;
  return [
    ...(await contentsOf(db)).map(
      ({ name, row }) =>
        `insert into "${name}" (${columnsOf.get(name)}) overriding system value values (${row})`,
    ),
    ...sequences.map(
      ({ name, lastValue }) => `select setval('${name}', ${lastValue})`,
    ),
  ];
}

/** Today's schema, every row in it, the partners' books that go with them, and what `shopper` sees. */
export async function takeSnapshot({ ctx, env }, shopper) {
  const folder = standInsFolder(env);
  const journals = readdirSync(folder).filter(file => file !== 'secrets.jsonl');
  return {
    takenAt: ctx.clock.now().toISOString(),
    migrations: Object.fromEntries(
      migrationNames().map(name => [name, digestOf(name)]),
    ),
    phone: shopper.phone,
    pages: await pagesOf(shopper),
    statements: await statementsThatFill(ctx.db),
    standIns: Object.fromEntries(
      journals.map(file => [file, readFileSync(join(folder, file), 'utf8')]),
    ),
  };
}

/** Builds a snapshot's schema and rows in an empty database, and sets the demo's clock back to its time. */
export async function loadSnapshot(
  env,
  { takenAt, migrations, statements, standIns },
) {
  const db = await openDatabase(
    readSettings(env, storageSettings),
    createLog('error'),
  );
  try {
    await migrate(db, Object.keys(migrations));
    const tables = (await listTables(db)).map(({ name }) => `"${name}"`);
    const script = [
      'set local session_replication_role = replica',
      `truncate ${tables}`,
      ...statements,
    ];
    await db.transaction(() => db.run`${sql.raw(script.join(';\n'))}`);
  } finally {
    await db.close();
  }
  mkdirSync(standInsFolder(env), { recursive: true });
  for (const [file, text] of Object.entries(standIns)) {
    writeFileSync(join(standInsFolder(env), file), text);
  }
  setClock(env, takenAt);
}

const fileOf = name => new URL(name, import.meta.url);

export const saveRelease = (version, snapshot) =>
  writeFileSync(fileOf(`${version}.json`), JSON.stringify(snapshot, null, 1), {
    flag: 'wx',
  });

/** `[version, snapshot]` for each release. */
export const releases = () =>
  readdirSync(fileOf('.'))
    .filter(file => file.endsWith('.json'))
    .map(file => [
      file.slice(0, -'.json'.length),
      JSON.parse(readFileSync(fileOf(file))),
    ]);
