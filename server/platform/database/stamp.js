import { OperatorError } from '../errors.js';

const REFUSALS = {
  demo: 'This database belongs to the demo, whose money is made up. Give production a database of its own.',
  production:
    'This database belongs to production, so the demo will not open it.',
};

/** The first server to start on a database marks it `demo` or `production` for good. */
export async function stampDatabase(db, wanted) {
  const { stamp } = await db.one`
    insert into database_stamp (stamp) values (${wanted})
    on conflict (only_row) do update set stamp = database_stamp.stamp returning stamp`;
  if (stamp !== wanted) {
    throw new OperatorError(REFUSALS[stamp]);
  }
}
