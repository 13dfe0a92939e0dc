import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { bankMovements } from '../../../harness/orders.js';
import { CLI, runCommand } from '../../../harness/potli.js';
import { newAccount } from '../../../harness/partnerOrders.js';
import { newPhone } from '../../../harness/signIn.js';
import { buyPlan } from '../../../harness/video.js';
import { providerNames } from '../../../server/providers/adapters.js';
import { payByCard } from '../../support/cardPage.js';
import { potliForTests } from '../../support/suite.js';

const STAND_INS = '../../support/standInAdapters.js';

// The command has only the real clock.
const potli = await potliForTests({ startsAt: null });
const { receipt } = await buyPlan(await potli.shopper());
const env = { ...potli.env, PUBLIC_URL: potli.urls.api };

/** Runs the command as an operator who types `reply` at each question, and pays when told to. */
async function checkAdapters(module, reply) {
  const phone = newPhone();
  const { billerId: biller, consumerNo } = newAccount();
  const options = {
    phone,
    name: 'Meera Nair',
    'bank-id': 'tamra',
    device: 'my-phone',
    vpa: 'meera.nair@tamra',
    biller,
    'consumer-no': consumerNo,
    receipt,
    'push-token': 'mine',
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const child = spawn(
    process.execPath,
    [CLI, 'adapters:check', '--pay', ...flags],
    {
      env: {
        ...env,
        ADAPTERS_MODULE: fileURLToPath(new URL(module, import.meta.url)),
      },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const results = { ok: [], skipped: [], FAILED: [] };
  for await (const line of createInterface(child.stdout)) {
    const [first, ...words] = line.split(/ +/);
    results[first]?.push(words.join(' '));
    if (line.endsWith('Type yes to go on.')) {
      child.stdin.write(`${reply}\n`);
    } else if (line.startsWith('Pay within')) {
      await payByCard(words.at(-1));
    } else if (line.startsWith('Text this')) {
      await potli.bank.post('/sms', { from: phone, text: line.split(': ')[1] });
    }
  }
  const [code] = await exited;
  return { ...results, code, moved: await bankMovements(potli, { phone }) };
}

test('the stand-ins pass the whole contract of every interface', async () => {
  const { ok, skipped, FAILED, code } = await checkAdapters(STAND_INS, 'yes');
  assert.deepEqual(
    { skipped, FAILED, code },
    { skipped: [], FAILED: [], code: 0 },
  );
  assert.deepEqual(
    new Set(ok.map(check => check.split(' ')[0])),
    new Set(providerNames()),
  );
});

test('no money moves without a yes', async () => {
  const { skipped, moved } = await checkAdapters(STAND_INS, '');
  assert.deepEqual(moved, []);
  assert.deepEqual(
    skipped.map(check => check.split(' ')[0]),
    ['airline', 'gateway', 'payouts', 'billers', 'recharge'],
  );
});

test('adapters that trust any event, or act twice on a repeat, fail it', async () => {
  const { FAILED, code } = await checkAdapters('carelessAdapters.js', 'yes');
  assert.equal(code, 1);
  assert.match(
    FAILED.join('\n'),
    /^gateway refuses an event.*\ngateway takes ₹2.*\npayouts pays.*\nrecharge buys.*$/,
  );
});

test('each missing method and unknown adapter is named', async () => {
  const ADAPTERS_MODULE = join(env.DATA_DIR, 'unfinished.mjs');
  writeFileSync(
    ADAPTERS_MODULE,
    'export default () => ({ sms: {}, pigeon: {} });',
  );
  const { code, stderr } = await runCommand(
    { ...env, ADAPTERS_MODULE },
    'adapters:check',
  );
  assert.equal(code, 1);
  assert.match(stderr, /sms.send is missing\s+pigeon is not one of/);
});
