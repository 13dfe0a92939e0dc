import assert from 'node:assert/strict';
import { setTimeout as wait } from 'node:timers/promises';
import { eventually } from '../../harness/eventually.js';
import { PATIENCE_MS } from './persistentShopper.js';

const PAYMENTS_PER_IMPORT = 70;
export const MAX_RISE_P = 50;

/** The different amounts by which prices have risen. An import moves all of them alike. */
export async function priceRises({ ctx }, { products }) {
  const rows = await ctx.db.many`
    select distinct p.price_p - opening.price_p as rise_p
    from unnest(${products.map(({ id }) => id)}::uuid[], ${products.map(({ priceP }) => priceP)}::bigint[])
      as opening (id, price_p)
    join products p using (id)`;
  return rows.map(({ riseP }) => riseP);
}

const priceList = ({ products }, riseP) =>
  [
    'sku,price',
    ...products.map(
      ({ sku, priceP }) => `${sku},${((priceP + riseP) / 100).toFixed(2)}`,
    ),
  ].join('\n');

async function upload(market, body) {
  const response = await fetch(`${market.pickUrl()}/staff/catalogue/import`, {
    method: 'POST',
    headers: { authorization: `Bearer ${market.adminToken}` },
    body,
  });
  const reply = { status: response.status, text: await response.text() };
  // A 409 says that the import before this one has yet to end.
  assert.ok(![409, 503].includes(reply.status), reply.text);
  return reply;
}

async function importNextPrices({ potli, market }) {
  const riseP = (market.riseP + 1) % MAX_RISE_P;
  const { status, text } = await eventually(async () => {
    if ((await priceRises(potli, market)).length > 1) {
      market.sawHalfAnImport = true;
    }
    return upload(market, priceList(market, riseP));
  }, PATIENCE_MS);
  assert.equal(status, 200, text);
  market.riseP = riseP;
  market.imports++;
}

/** An admin imports one price list after another, into the processes that get killed. */
export async function keepRepricing(run) {
  const { market, findings, isDone } = run;
  let dueAtPayments = 0;
  while (!isDone()) {
    if (market.paymentIds.size >= dueAtPayments) {
      await findings.attempt('An import', () => importNextPrices(run));
      dueAtPayments = market.paymentIds.size + PAYMENTS_PER_IMPORT;
    }
    await wait(100);
  }
}
