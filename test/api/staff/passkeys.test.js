import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPasskey, addStaffPasskey } from '../../../harness/passkeys.js';
import { runCommand } from '../../../harness/potli.js';
import { signInStaff, staffClient } from '../../../harness/staff.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();
const origin = potli.urls.api;
const REFUSED = { code: 'passkeyRefused' };
const WRONG = { code: 'wrongPassword' };

async function signedBy(key, { email, password }) {
  const { body } = await potli.api.send('POST', '/staff/sign-in', {
    email,
    password,
  });
  assert.equal(body.code, 'passkeyNeeded');
  return { email, password, credential: key.get(body.options) };
}

test('once added, a passkey is needed beside the password, and nobody else’s will do', async () => {
  const agent = await staffClient(potli);
  const elsewhere = await signInStaff(potli, agent);
  const key = await addStaffPasskey(agent, origin);
  await assert.rejects(elsewhere.get('/me'), { code: 'signedOut' });

  const login = await signedBy(key, agent);
  await assert.rejects(
    signInStaff(potli, { ...login, password: 'a guess' }),
    WRONG,
  );
  assert.equal((await signInStaff(potli, login)).id, agent.id);
  await assert.rejects(signInStaff(potli, login), REFUSED);

  const shoppers = await addPasskey(await potli.shopper(), origin);
  await assert.rejects(
    signInStaff(potli, await signedBy(shoppers, agent)),
    REFUSED,
  );
});

test('adding or removing one takes the password, and a command removes lost ones', async () => {
  const agent = await staffClient(potli);
  const guess = { password: 'a guess' };
  await assert.rejects(agent.post('/passkeys/options', guess), WRONG);
  const [{ id }] = [
    await addStaffPasskey(agent, origin),
    await addStaffPasskey(agent, origin),
  ];
  await assert.rejects(agent.post(`/passkeys/${id}/remove`, guess), WRONG);
  await agent.post(`/passkeys/${id}/remove`, { password: agent.password });

  const { stdout } = await potli.restart(() =>
    runCommand(potli.env, 'staff:remove-passkeys', agent.email),
  );
  assert.equal(stdout.trim(), 'Passkeys removed: 1.');
  assert.equal((await signInStaff(potli, agent)).id, agent.id);
});
