import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { GST_CASES, orderCase } from '../../../harness/gstCases.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests();

const GSTINS = { Karnataka: '29ZZZCZ0000Z1ZX', Chandigarh: '04ZZZPX0000XAZF' };

/** A document's lines and total, with only the fields that the case gives. */
const asInCase = ({ lines, total }, [sample]) => ({
  lines: lines.map(line => ({
    ...Object.fromEntries(Object.keys(sample).map(key => [key, line[key]])),
    sku: line.sku.split(':')[0],
  })),
  total,
});

for (const worked of GST_CASES.cases) {
  test(worked.name, async () => {
    potli.ctx.settings.SELLER_GSTIN = GSTINS[worked.sellerState];
    const { creditNotes = [], ...expected } = worked.expect;
    const { shopper, order, makeReturns } = await orderCase(potli, worked);
    await advanceTo(potli, order, 'shipped');
    await makeReturns();

    const { items } = await shopper.get(`/orders/${order.id}/invoices`);
    const [{ title, placeOfSupply, taxes, ...invoice }, ...notes] = items;
    const { deliveryFeeP } = order;
    assert.deepEqual(
      {
        title,
        placeOfSupply,
        taxes,
        deliveryFeeP,
        ...asInCase(invoice, expected.lines),
      },
      expected,
    );
    assert.deepEqual(
      notes.map(note => asInCase(note, creditNotes[0].lines)),
      creditNotes,
    );
  });
}
