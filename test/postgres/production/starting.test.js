import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { eventually } from '../../../harness/eventually.js';
import { reservePorts } from '../../../harness/ports.js';
import { runCommand, startPotli } from '../../../harness/potli.js';
import { openContext } from '../../../server/context.js';
import { sendMail } from '../../../server/platform/outbox.js';
import { demo, postgres, serve, SETTINGS } from './setUp.js';

test('all that is missing is named at once', async () => {
  const { code, stderr } = await runCommand({ PORT: 'eighty' }, 'serve');
  assert.equal(code, 1);
  for (const name of [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SIGNING_SECRET',
    'ADAPTERS_MODULE',
    'SMTP_URL',
    'PORT',
    'TLS_CERT_FILE',
  ]) {
    assert.match(stderr, new RegExp(name));
  }
});

test('servers that start together on an empty database all come up', async t => {
  const servers = await Promise.all([serve(t), serve(t), serve(t)]);
  for (const server of servers) {
    assert.equal((await server.ready()).status, 'ok');
  }
});

test('production and the demo refuse each other’s database', async () => {
  const { code, stderr } = await runCommand(
    { ...SETTINGS, DATABASE_URL: demo.env.DATABASE_URL },
    'serve',
  );
  assert.equal(code, 1);
  assert.match(stderr, /belongs to the demo/);
  await assert.rejects(
    startPotli({ settings: { DATABASE_URL: postgres.url } }),
    /belongs to production/,
  );
});

test('a job is left to the worker, and SIGTERM lets the worker finish it', async t => {
  const ctx = await openContext({ env: SETTINGS });
  t.after(ctx.close);
  const mailJobs = () =>
    ctx.db.many`select * from jobs where name = 'mail.send'`;
  await sendMail(ctx, { to: 'meera@example.com', subject: 'Hi', text: 'Hi' });
  const waiting = await mailJobs();

  const apiOnly = await serve(t, {}, '--no-jobs');
  await apiOnly.ready();
  await apiOnly.stop();
  assert.deepEqual(await mailJobs(), waiting);

  const mailServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, accept) =>
      text(stream).then(() => mailServer.emit('mail', accept)),
  });
  const mailPort = await reservePorts();
  mailServer.listen(mailPort, '127.0.0.1').unref();
  const worker = await serve(
    t,
    { SMTP_URL: `smtp://127.0.0.1:${mailPort}?ignoreTLS=true` },
    '--no-api',
  );
  const [accept] = await once(mailServer, 'mail');
  await eventually(worker.metrics);
  await assert.rejects(worker.api.get('/health'), { code: 'ECONNREFUSED' });
  const stopped = worker.stop();
  await eventually(() => assert.rejects(worker.metrics()));
  accept();
  assert.equal((await stopped).code, 0);
  assert.deepEqual(await mailJobs(), []);
});
