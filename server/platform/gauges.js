/** A feature's `gauges` map a metric's name to `{help, read(ctx)}`. */

export const countGauge = (help, countQuery) => ({
  help,
  read: async ({ db }) => (await db.one`select (${countQuery}) as value`).value,
});

export async function secondsSince({ db, clock }, timeQuery) {
  const { since } = await db.one`select (${timeQuery}) as since`;
  return since ? Math.max((clock.now() - since) / 1000, 0) : 0;
}

export const ageGauge = (help, timeQuery) => ({
  help,
  read: ctx => secondsSince(ctx, timeQuery),
});
