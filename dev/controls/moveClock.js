import { TIME_OUT_S } from '../../rules/paymentStages.js';

async function secondsToTimeOuts({ db, clock }) {
  const rows = await db.many`
    select distinct ceil(extract(epoch from created_at - ${clock.now()}::timestamptz))::integer as offset_s
    from payments where stage = 'pending' order by offset_s`;
  return rows.map(({ offsetS }) => offsetS + TIME_OUT_S);
}

/** Stops at each payment's time-out on the way, so that an answer that is due after it comes late. */
export async function moveClock({ ctx, callStandIns }, advanceS) {
  await ctx.jobs.runDue();
  const stopsS = (await secondsToTimeOuts(ctx)).filter(
    stopS => stopS > 0 && stopS < advanceS,
  );
  let movedS = 0;
  for (const stopS of [...stopsS, advanceS]) {
    ctx.clock.advance(stopS - movedS);
    movedS = stopS;
    await callStandIns('clockMoved');
    await ctx.jobs.runDue();
  }
  return { now: ctx.clock.now() };
}
