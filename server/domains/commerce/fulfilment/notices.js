import { sendNotice } from '../../../platform/outbox.js';

export const tellShopper = (ctx, { userId, id, number }, code, params) =>
  sendNotice(ctx, {
    userId,
    code,
    params: { number, ...params },
    about: { orderId: id },
  });

export const mailedNotices = [
  'orderShipped',
  'orderDelivered',
  'orderDeliveredWithCashback',
  'deliveryFailed',
  'returnReceived',
  'returnRejected',
];
