import {
  inspectPayment,
  searchPayments,
} from '../../../domains/money/index.js';
import { findPartnerOrder } from '../../../domains/services/index.js';
import { pageOf } from '../../../platform/paging.js';
import { actionsOn } from '../log/actions.js';
import { lookUp } from '../lookUp.js';
import { getShopper } from '../shoppers.js';

export const findPayments = async (ctx, query) =>
  pageOf(
    await searchPayments(ctx, (table, byReference) =>
      lookUp(table, byReference, query),
    ),
  );

export async function paymentDetail(ctx, id) {
  const payment = await inspectPayment(ctx, id);
  const { userId, purpose, refId } = payment;
  const [shopper, actions, partnerOrder] = await Promise.all([
    getShopper(ctx, userId),
    actionsOn(ctx, id),
    findPartnerOrder(ctx, { purpose }, { userId, id: refId }),
  ]);
  const purchase = partnerOrder?.paymentId === id ? partnerOrder : undefined;
  return { ...payment, shopper, actions, purchase };
}
