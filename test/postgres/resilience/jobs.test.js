import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sell } from '../../../harness/afterSale.js';
import { eventually } from '../../../harness/eventually.js';
import { startMailRelay } from '../../../harness/mailRelay.js';
import { bankMovements } from '../../../harness/orders.js';
import { addSeconds, DAY_S, MINUTE_S } from '../../../rules/time.js';
import { createJobs } from '../../../server/platform/jobs/index.js';
import { failingJobs } from '../../../server/platform/jobs/problems.js';
import platform from '../../../server/platform/module.js';
import { sendMail, sendNotice } from '../../../server/platform/outbox.js';
import { potliForTests } from '../../support/suite.js';

const relay = await startMailRelay();
const potli = await potliForTests({ settings: { SMTP_URL: relay.url } });
const { ctx } = potli;

const MAIL = { to: 'meera@example.com', subject: 'Hello', text: 'Hello' };
const NOTICE = { code: 'passkeyAdded' };
const times = (count, work) => Promise.all(Array.from({ length: count }, work));

test('a refund goes while 160 mails and 160 pushes wait on services that hang', async t => {
  const sale = await sell(potli, [{ title: 'Kettle', priceP: 92_900 }]);
  await potli.advance(0);
  const hungPushes = [];
  const { push } = ctx.providers;
  ctx.providers.push = {
    send: () => new Promise(answer => hungPushes.push(answer)),
  };
  relay.hangs = true;
  t.after(async () => {
    ctx.providers.push = push;
    hungPushes.forEach(answer => answer({ goneTokens: [] }));
    relay.recover();
    await potli.advance(MINUTE_S);
  });
  await times(160, () => sendMail(ctx, MAIL));
  await times(160, () =>
    sendNotice(ctx, { userId: sale.shopper.userId, ...NOTICE }),
  );
  await eventually(() =>
    assert.ok(relay.waitingCount() >= 16 && hungPushes.length >= 16),
  );

  await sale.cancel();
  await eventually(async () =>
    assert.deepEqual(
      (await bankMovements(potli, sale.shopper)).sort(),
      [-92_900, 92_900],
    ),
  );
  assert.deepEqual([relay.accepted, hungPushes.length], [0, 16]);
});

for (const refusal of [
  [554, '5.7.1 Relay access denied'],
  [530, '5.7.0 Authentication required'],
  [550, '5.4.5 Daily sending quota exceeded'],
  [550, '5.1.0 Sender address rejected: User unknown in local recipient table'],
  [550, 'No Such User Here. Sender verify failed'],
]) {
  test(`mail that meets "${refusal[1]}" is listed as a problem, and sent once that is mended`, async () => {
    const { accepted } = relay;
    relay.refusal = refusal;
    await sendMail(ctx, MAIL);
    await potli.advance(MINUTE_S);
    await potli.advance(MINUTE_S);
    const [problem] = await failingJobs(ctx);
    assert.equal(problem.name, 'mail.send');
    assert.ok(problem.lastError.includes(refusal[1]), problem.lastError);

    relay.recover();
    await potli.advance(MINUTE_S);
    assert.equal(relay.accepted, accepted + 1);
    assert.deepEqual(await failingJobs(ctx), []);
  });
}

test('a job that runs for minutes is run once, though another worker is free', async t => {
  const runs = [];
  const modules = [
    { jobs: { slow: () => new Promise(end => runs.push(end)) } },
  ];
  const [worker, other] = [1, 2].map(() =>
    createJobs({ ...ctx, modules, requireName() {} }),
  );
  t.after(() => {
    runs.forEach(end => end());
    return Promise.all([worker.stop(), other.stop()]);
  });
  await worker.enqueue('slow', {});
  await worker.start();
  await eventually(() => assert.equal(runs.length, 1));

  for (let step = 0; step < 3; step++) {
    await potli.advance(30);
    await eventually(async () => {
      const { runAt } = await ctx.db
        .one`select run_at from jobs where name = 'slow'`;
      assert.ok(runAt - ctx.clock.now() > 40_000);
    });
    await other.runDue();
  }
  assert.equal(runs.length, 1);
});

test('the job of a module that is switched off does not count as waiting for a worker', async () => {
  const { read } = platform.gauges.oldest_due_job_age_seconds;
  const serverWith = modules => ({
    ...ctx,
    jobs: createJobs({ ...ctx, modules, requireName() {} }),
  });
  const [on, off] = [serverWith([{ jobs: { idle() {} } }]), serverWith([])];
  const at = addSeconds(ctx.clock.now(), -DAY_S);
  await on.jobs.enqueue('idle', {}, { at });
  assert.ok((await read(on)) >= DAY_S);
  assert.equal(await read(off), 0);
});

test('notices are forgotten after half a year', async () => {
  const { userId } = await potli.shopper();
  const kept = () =>
    ctx.db
      .run`select from notices where user_id = ${userId} and code = ${NOTICE.code}`;
  await sendNotice(ctx, { userId, ...NOTICE });
  await potli.advance(179 * DAY_S);
  assert.equal(await kept(), 1);
  await potli.advance(2 * DAY_S);
  assert.equal(await kept(), 0);
});
