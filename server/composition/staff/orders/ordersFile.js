import { unitsIn } from '../../../../rules/cart.js';
import { decimalFromPaise } from '../../../../rules/money.js';
import { wholeName } from '../../../../rules/titles.js';
import { ordersByIds } from '../../../domains/commerce/index.js';
import { csvLines } from '../../../platform/tables/index.js';
import { recordAction } from '../log/actions.js';
import { stillWanted } from './papers.js';

const isCash = order => order.payMethod === 'cod';

const CELLS = {
  order: order => order.number,
  status: order => order.status,
  courier: order => order.courier,
  tracking_number: order => order.trackingNumber,
  due: order => order.deliveryDay,
  name: ({ address }) => address.name,
  phone: ({ address }) => address.phone,
  address_1: ({ address }) => address.line1,
  address_2: ({ address }) => address.line2,
  city: ({ address }) => address.city,
  state: ({ address }) => address.state,
  pincode: ({ address }) => address.pincode,
  payment: order => (isCash(order) ? 'COD' : 'Prepaid'),
  cash_to_collect: order => decimalFromPaise(isCash(order) ? order.totalP : 0),
  value: order => decimalFromPaise(order.totalP),
  units: order => unitsIn(order.lines),
  items: ({ lines }) =>
    lines.map(line => `${line.qty} x ${wholeName(line)}`).join(' | '),
  invoice: order => order.invoices[0]?.number,
};

/** The orders as a CSV file for a courier. With its tracking filled in, it is also a courier's file. */
export async function exportOrders(ctx, staff, orderIds) {
  const orders = stillWanted(await ordersByIds(ctx, orderIds));
  await ctx.db.transaction(() =>
    recordAction(ctx, staff, {
      action: 'orders.exported',
      subject: 'Orders',
      details: { count: orders.length },
    }),
  );
  return csvLines([
    Object.keys(CELLS),
    ...orders.map(order => Object.values(CELLS).map(cellOf => cellOf(order))),
  ]);
}
