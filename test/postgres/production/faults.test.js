import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runStorm } from '../../faults/storm.js';

test('no paisa, order or unit is lost to kills, a database crash and a bad bank', async () => {
  const { findings, kills, databaseRestarts } = await runStorm({
    payments: 600,
    kills: 4,
    seed: 1,
  });
  assert.deepEqual(
    { findings, kills, databaseRestarts },
    { findings: [], kills: 4, databaseRestarts: 1 },
  );
});

test('the audit catches a planted fault of one paisa', async () => {
  const { findings } = await runStorm({
    payments: 200,
    kills: 0,
    seed: 1,
    plantFault: true,
  });
  assert.ok(findings.some(finding => /is down ₹.* but got/.test(finding)));
});
