import assert from 'node:assert/strict';
import { test } from 'node:test';
import { advanceTo } from '../../../harness/afterSale.js';
import { startPotli } from '../../../harness/potli.js';
import { orderDetail } from '../../../server/domains/commerce/index.js';
import { loadSnapshot, releases } from '../../releases/snapshot.js';

const snapshot = new Map(releases()).get('0.1.0');
const { deliveredOrderId, unshippedOrderId } = snapshot.openBusiness;

// The release's delivered order, as if it had had a fee, been paid in cash and come back whole.
const PAST = [
  `update orders set delivery_fee_p = 9900, total_p = total_p + 9900 where id = '${deliveredOrderId}'`,
  `update payments set method = 'cod' where ref_id = '${deliveredOrderId}'`,
  `insert into returns (user_id, order_id, id, status, reason, lines, refund_p, created_at)
    select user_id, order_id, order_id, 'received', 'Leaks',
      jsonb_build_array(jsonb_build_object('productId', product_id, 'qty', qty)), price_p + 9900, now()
    from order_lines where order_id = '${deliveredOrderId}'`,
];

test('what 0.1.0 stored gains its returns’ fees, its couriers’ cash and, at dispatch, an invoice', async t => {
  const potli = await startPotli({
    prepare: env =>
      loadSnapshot(env, {
        ...snapshot,
        statements: [...snapshot.statements, ...PAST],
      }),
  });
  t.after(potli.close);
  const { returns, courier, paidP } = await orderDetail(potli.ctx, {
    orderId: deliveredOrderId,
  });
  assert.deepEqual(
    [returns[0].deliveryFeeP, returns[0].alreadyRefundedP],
    [9900, 0],
  );
  assert.deepEqual(
    await potli.ctx.db.many`select courier, amount_p from cash_collections`,
    [{ courier, amountP: paidP }],
  );

  const shipped = await advanceTo(potli, { id: unshippedOrderId }, 'shipped');
  assert.deepEqual(
    [shipped.invoices[0].amountP, shipped.freeDeliveryMinimumP],
    [shipped.totalP, 49_900],
  );
});
