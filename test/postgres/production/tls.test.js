import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { Agent, request } from 'undici';
import { eventually } from '../../../harness/eventually.js';
import { databaseOwner, startPostgres } from '../../../harness/postgres.js';
import { runCommand } from '../../../harness/potli.js';
import { demo, serve } from './setUp.js';

function selfSignedIn(folder) {
  const [cert, key] = ['cert.pem', 'key.pem'].map(name => join(folder, name));
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=potli -addext subjectAltName=IP:127.0.0.1';
  execFileSync(
    'openssl',
    [...selfSigned.split(' '), '-out', cert, '-keyout', key],
    { stdio: 'ignore' },
  );
  return { cert, key };
}

test('it serves HTTPS itself', async t => {
  const { cert, key } = selfSignedIn(demo.env.DATA_DIR);
  const { port } = await serve(t, {
    TLS_CERT_FILE: cert,
    TLS_KEY_FILE: key,
    TRUSTED_PROXIES: '',
  });
  const dispatcher = new Agent({ connect: { ca: readFileSync(cert) } });
  const { body } = await eventually(() =>
    request(`https://127.0.0.1:${port}/health`, { dispatcher }),
  );
  assert.equal((await body.json()).status, 'ok');
});

test('it checks the database’s certificate', async t => {
  const folder = mkdtempSync(join(tmpdir(), 'potli-postgres-'));
  const { cert, key } = selfSignedIn(folder);
  const { uid = -1, gid = -1 } = databaseOwner();
  chownSync(key, uid, gid);
  const { url, close } = await startPostgres(
    { fsync: 'off', ssl: 'on', ssl_cert_file: cert, ssl_key_file: key },
    folder,
  );
  t.after(close);
  const migrateWith = (query, env) =>
    runCommand({ ...env, DATABASE_URL: `${url}?${query}` }, 'migrate');
  const untrusted = await Promise.all([
    migrateWith('sslmode=require'),
    migrateWith('ssl=require'),
    migrateWith('', { PGSSLMODE: 'require' }),
  ]);
  untrusted.forEach(({ stderr }) =>
    assert.match(stderr, /self-signed certificate/),
  );
  const trusted = await migrateWith(`sslmode=require&sslrootcert=${cert}`);
  assert.equal(trusted.code, 0, trusted.stderr);
});
