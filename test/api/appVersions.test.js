import assert from 'node:assert/strict';
import { test } from 'node:test';
import { potliForTests } from '../support/suite.js';

const APP_STORE_URL = 'https://apps.example/potli';
const potli = await potliForTests({
  settings: { OLDEST_APP_VERSION: '1.10.0', APP_STORE_URL },
});

const healthAs = app =>
  fetch(`${potli.urls.api}/health`, { headers: app && { 'Potli-App': app } });

test('an app older than the oldest allowed is told to update, and where', async () => {
  const reply = await healthAs('ios/1.9.12');
  const { code, storeUrl } = await reply.json();
  assert.deepEqual(
    [reply.status, code, storeUrl],
    [426, 'updateNeeded', APP_STORE_URL],
  );
  assert.equal((await healthAs('android/0.11.0')).status, 426);
});

test('newer apps, and callers that are not the app, are served', async () => {
  for (const app of ['android/1.10.0', 'ios/2.0.0', 'a script', undefined]) {
    assert.equal((await healthAs(app)).status, 200, app);
  }
});
