import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { cpSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';
import { fileURLToPath } from 'node:url';
import Fastify from 'fastify';
import { clientFor } from '../../../dev/support/http.js';
import { demoSecret } from '../../../dev/support/secrets.js';
import { eventually } from '../../../harness/eventually.js';
import { reservePorts } from '../../../harness/ports.js';
import { startPostgres } from '../../../harness/postgres.js';
import { potliForTests } from '../../support/suite.js';

// Its bank serves `potli serve`, which has only the real clock.
export const demo = await potliForTests({ startsAt: null });
export const postgres = await startPostgres({ fsync: 'off' });

const smsSender = Fastify({ forceCloseConnections: true });
export const sms = new EventEmitter();
smsSender.post('/', ({ body }, reply) => {
  sms.emit('message', body, (status = 200, answer = {}) =>
    reply.code(status).send(answer),
  );
});
const SMS_URL = await smsSender.listen({ host: '127.0.0.1', port: 0 });
after(() => Promise.all([smsSender.close(), postgres.close()]));

export const SETTINGS = {
  DATABASE_URL: postgres.url,
  PUBLIC_URL: 'https://potli.example',
  SIGNING_SECRET: demoSecret(demo.env.DATA_DIR, 'production'),
  ADAPTERS_MODULE: fileURLToPath(new URL('adapters.js', import.meta.url)),
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: demo.ctx.settings.SMTP_URL,
  MAIL_FROM: 'hello@potli.example',
  BANK_URL: demo.urls.bank,
  BANK_SECRET: demoSecret(demo.env.DATA_DIR, 'bank'),
  SMS_URL,
};

// Production runs here from a copy that has no dev/.
const shipped = join(demo.env.DATA_DIR, 'shipped');
const inProject = path => new URL(`../../../${path}`, import.meta.url);
for (const path of ['package.json', 'bin', 'server', 'rules']) {
  cpSync(inProject(path), join(shipped, path), { recursive: true });
}
symlinkSync(inProject('node_modules'), join(shipped, 'node_modules'));
const CLI = join(shipped, 'bin/potli.js');

/** Runs `potli serve` as an operator would, until the test `t` ends. */
export async function serve(t, settings, ...flags) {
  const port = await reservePorts();
  const env = { ...SETTINGS, PORT: port, METRICS_PORT: port + 1, ...settings };
  const child = spawn(process.execPath, [CLI, 'serve', ...flags], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = Promise.all([once(child, 'exit'), text(child.stdout)]);
  t.after(() => child.kill('SIGKILL'));
  const api = clientFor(`http://127.0.0.1:${port}`);
  return {
    port,
    api,
    metrics: () => clientFor(`http://127.0.0.1:${port + 1}`).get('/metrics'),
    ready: () => eventually(() => api.get('/health')),
    async stop() {
      child.kill('SIGTERM');
      const [[code], log] = await ended;
      return { code, log };
    },
  };
}
