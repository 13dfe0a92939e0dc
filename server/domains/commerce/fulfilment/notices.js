import { sendNotice } from '../../../platform/outbox.js';

export const tellShopper = (ctx, { userId, id, number }, code, params) =>
  sendNotice(ctx, {
    userId,
    code,
    params: { number, ...params },
    about: { orderId: id },
  });

// Dispatch is told in the mail that carries the invoice.
export const mailedNotices = [
  'itemsCancelled',
  'orderDelivered',
  'orderDeliveredWithCashback',
  'deliveryFailed',
  'returnReceived',
  'returnRejected',
];
