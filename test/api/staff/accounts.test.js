import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { clientFor } from '../../../dev/support/http.js';
import {
  addLogin,
  newLogin,
  signInStaff,
  staffClient,
} from '../../../harness/staff.js';
import { HOUR_S, MINUTE_S } from '../../../rules/time.js';
import {
  removeStaff,
  setPassword,
  setRole,
} from '../../../server/composition/staff/accounts/members.js';
import {
  addStaff,
  listStaff,
} from '../../../server/composition/staff/index.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const CLI = fileURLToPath(new URL('../../../bin/potli.js', import.meta.url));
const SIGNED_OUT = { status: 401, code: 'signedOut' };
const WRONG = { status: 400, code: 'wrongPassword' };

const pipeInto = (input, ...args) =>
  new Promise(resolve => {
    const done = (error, stdout, stderr) =>
      resolve([error?.code ?? 0, (stdout + stderr).trim()]);
    execFile(
      process.execPath,
      [CLI, ...args],
      { env: potli.env },
      done,
    ).stdin.end(input);
  });

const bearing = token =>
  clientFor(potli.urls.api, { authorization: `Bearer ${token}` });

async function everyRoute() {
  const { paths } = await potli.api.get('/docs/json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path: path.replace(/{\w+}/g, randomUUID()),
      access: operation['x-access'],
    })),
  );
}

async function assertAllAnswer(status, client, routes) {
  assert.ok(routes.length > 5);
  for (const { method, path } of routes) {
    assert.equal(
      (await client.send(method, path)).status,
      status,
      `${method} ${path}`,
    );
  }
}

test('there is no default account', async () => {
  assert.deepEqual(await listStaff(potli.ctx), []);
});

test('no shopper’s token opens a staff route, and no staff token a shopper’s', async () => {
  const routes = await everyRoute();
  const forStaff = routes.filter(({ path }) =>
    /^\/staff\/(?!sign-in)/.test(path),
  );
  const shopper = await potli.shopper();
  await assertAllAnswer(401, potli.api, forStaff);
  await assertAllAnswer(401, bearing(shopper.accessToken), forStaff);
  await assertAllAnswer(401, bearing(shopper.refreshToken), forStaff);

  const admin = await staffClient(potli, 'admin');
  const forShoppers = routes.filter(({ access }) => access === 'shopper');
  await assertAllAnswer(401, bearing(admin.token), forShoppers);
});

test('the catalogue and the log are for administrators, and a new role holds at once', async () => {
  const agent = await staffClient(potli, 'agent');
  const forAdmins = (await everyRoute()).filter(({ path }) =>
    /^\/staff\/(products|deals|catalogue|actions|members)/.test(path),
  );
  await assertAllAnswer(403, bearing(agent.token), forAdmins);
  await setRole(potli.ctx, agent.email, 'admin');
  const [latest] = (await agent.get('/actions')).items;
  assert.deepEqual(
    [latest.action, latest.subject, latest.staffName],
    ['staff.roleChanged', agent.email, null],
  );
});

test('the commands take a password from a pipe, and store only its hash', async () => {
  const [email, password] = ['meera@potli.test', 'मेरा long pass phrase'];
  const add = ['staff:add', ' Meera@Potli.test', '--name', 'Meera Nair'];
  const leaver = await addLogin(potli);
  await potli.restart(async () => {
    assert.deepEqual(await pipeInto('short\n', ...add), [
      1,
      'Choose a password of 12 to 200 characters.',
    ]);
    assert.deepEqual(await pipeInto(`${password}\r\n`, ...add), [
      0,
      `Added ${email} as an agent.`,
    ]);
    assert.deepEqual(await pipeInto('', 'staff:remove', leaver.email), [
      0,
      `Removed ${leaver.email}.`,
    ]);
    const [, listed] = await pipeInto('', 'staff:list');
    assert.ok(listed.includes(`agent\t${email}\tMeera Nair`));
    assert.ok(!listed.includes(leaver.email));
  });
  const meera = await signInStaff(potli, {
    email: 'MEERA@potli.test ',
    password,
  });
  assert.deepEqual(await meera.get('/me'), {
    id: meera.id,
    email,
    name: 'Meera Nair',
    role: 'agent',
  });
  const { passwordHash } = await potli.ctx.db
    .one`select password_hash from staff where id = ${meera.id}`;
  assert.match(passwordHash, /^scrypt\$32768\$8\$3\$[\w-]{22}\$[\w-]{43}$/);
  await assert.rejects(addStaff(potli.ctx, { ...newLogin(), email }), {
    code: 'staffExists',
  });
});

test('a sign-in ends on sign-out, on a new password, on removal and after 12 hours', async () => {
  const [leaving, reset, removed, idle] = await Promise.all(
    Array.from({ length: 4 }, () => staffClient(potli)),
  );
  await leaving.post('/sign-out');
  await setPassword(potli.ctx, reset.email, 'another password');
  await removeStaff(potli.ctx, removed.email);
  for (const ended of [leaving, reset, removed]) {
    await assert.rejects(ended.get('/me'), SIGNED_OUT);
  }
  await assert.rejects(signInStaff(potli, removed), WRONG);
  await assert.rejects(signInStaff(potli, reset), WRONG);
  await signInStaff(potli, {
    email: reset.email,
    password: 'another password',
  });

  await potli.advance(11 * HOUR_S);
  assert.equal((await idle.get('/me')).id, idle.id);
  await potli.advance(HOUR_S);
  await assert.rejects(idle.get('/me'), SIGNED_OUT);
});

test('after ten tries even the right password waits a quarter of an hour', async () => {
  const login = await addLogin(potli);
  const guess = () =>
    potli.api.send('POST', '/staff/sign-in', {
      ...login,
      password: 'a wrong one',
    });
  const replies = await Promise.all(Array.from({ length: 12 }, guess));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [
    ...Array(10).fill(400),
    429,
    429,
  ]);
  await assert.rejects(signInStaff(potli, login), { status: 429 });
  await potli.advance(15 * MINUTE_S);
  assert.equal((await signInStaff(potli, login)).role, 'agent');
});

test('right passwords do not count towards the lock-out', async () => {
  const login = await addLogin(potli);
  for (let signIns = 0; signIns < 11; signIns++) {
    assert.equal((await signInStaff(potli, login)).role, 'agent');
  }
});

test('the database refuses to change the action log', async () => {
  const { db } = potli.ctx;
  await assert.rejects(db.run`delete from staff_actions`, /append-only/);
  await assert.rejects(
    db.run`update staff_actions set staff_id = null`,
    /append-only/,
  );
});
