import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chaosRun } from '../../faults/chaosRun.js';

test('no paisa, order or unit is lost to kills, a freeze, a silence, a database crash and a bad bank', async () => {
  const { findings, kills, databaseRestarts, freezes, silences } =
    await chaosRun({
      payments: 400,
      kills: 4,
      seed: 1,
      queryTimeoutS: 3,
    });
  assert.deepEqual(
    { findings, kills, databaseRestarts, freezes, silences },
    { findings: [], kills: 4, databaseRestarts: 1, freezes: 1, silences: 1 },
  );
});

test('the audit catches a planted fault of one paisa', async () => {
  const { findings } = await chaosRun({
    payments: 200,
    kills: 0,
    seed: 1,
    plantFault: true,
  });
  assert.ok(findings.some(finding => /is down ₹.* but got/.test(finding)));
});
