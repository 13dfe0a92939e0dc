import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { paiseFromDecimal } from '../rules/money.js';
import { advanceTo } from './afterSale.js';
import { addCoupon } from './coupons.js';
import { placeOrder } from './orders.js';
import { addProducts } from './products.js';

export const GST_CASES = JSON.parse(
  readFileSync(new URL('../test/rules/cases/gst.json', import.meta.url)),
);

/** Orders a worked case's goods, as new products whose SKUs start with the case's own and a colon. */
export async function orderCase(potli, { lines, coupon, shipTo, ...terms }) {
  const shopper = await potli.shopper();
  const products = await addProducts(
    potli,
    lines.map(({ sku, brand = sku, title, price, hsn, rate }) => ({
      sku: `${sku}:${randomUUID()}`,
      brand,
      title,
      priceP: paiseFromDecimal(price),
      hsn,
      gstRateBp: rate * 100,
    })),
  );
  const unitsOf = qtyOf =>
    lines
      .map((line, place) => ({
        productId: products[place].id,
        qty: qtyOf(line),
      }))
      .filter(({ qty }) => qty);
  const address = await shopper.post('/addresses', {
    line1: '1 Station Road',
    ...shipTo,
  });
  const made =
    coupon &&
    (await addCoupon(potli, { amountP: coupon.amountP, brands: coupon.skus }));
  const order = await placeOrder(
    shopper,
    unitsOf(line => line.qty),
    {
      addressId: address.id,
      coupon: made?.code,
      deliveryType: terms.deliveryType,
      buyerGstin: terms.buyerGstin,
      buyerName: terms.buyerName,
    },
  );
  return {
    shopper,
    order,
    async makeReturns() {
      for (const quantities of terms.returns ?? []) {
        await advanceTo(potli, order, 'delivered');
        await shopper.post(`/orders/${order.id}/return`, {
          reason: 'Not needed',
          lines: unitsOf(line => quantities[line.sku]),
        });
        await advanceTo(potli, order, 'refunded');
      }
    },
  };
}
