import { sql } from '../../../platform/database/index.js';

/** For the `set` list of every edit. The price history takes its time from it. */
export const markEdited = ({ clock }) =>
  sql`version = version + 1, updated_at = ${clock.now()}`;

/** Makes imports and other changes to many products take turns. */
export const lockCatalogue = ({ db }) =>
  db.run`select pg_advisory_xact_lock(hashtext('saving products'), 0)`;

/** Triggers log what has changed. This tells each process to read the log at once. */
export const announceChange = ({ db }) => db.publish('catalogueChanged', {});

// The log is stamped by the database's clock, so it is judged by it.
export const forgetOldChanges = ({ db }) =>
  db.run`delete from product_changes where at < now() - interval '1 hour'`;
