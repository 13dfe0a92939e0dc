import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FAULTS } from '../../../dev/standIns/bank/process/behaviour.js';
import { audit } from '../../faults/audit.js';
import { runScenario, SCENARIO_CHOICES } from '../../faults/scenarios.js';
import { openMarket } from '../../faults/market.js';
import { letSettle } from '../../faults/settling.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({ settings: { LOG_LEVEL: 'silent' } });

const recordOf = entries =>
  fc.record(
    Object.fromEntries(
      entries.map(([name, choices]) => [name, fc.constantFrom(...choices)]),
    ),
  );

const step = recordOf([
  ...Object.entries(SCENARIO_CHOICES),
  ['thenWaitS', [0, 0, 0, 100, 301, 1000]],
]);
const bankFaults = recordOf(FAULTS.map(fault => [fault, [0, 0.3]]));

test('after any sequence of payments, repeats and bank faults, our books and the bank’s agree', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 4, maxLength: 12 }),
      bankFaults,
      async (steps, faults) => {
        const market = await openMarket(potli, {
          payments: 100,
          pickUrl: () => potli.urls.api,
        });
        const shopper = await market.newShopper();
        await potli.bank.post('/behaviour', { ...faults, slowMs: 20 });
        try {
          for (const scenario of steps) {
            await runScenario(market, shopper, scenario);
            await potli.advance(scenario.thenWaitS);
          }
        } finally {
          await letSettle(potli, market);
        }
        assert.deepEqual(await audit(potli, market), []);
      },
    ),
    { seed: 2027, numRuns: 12, endOnFailure: true },
  ));
