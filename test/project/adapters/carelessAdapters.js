import { randomUUID } from 'node:crypto';
import standInAdapters from '../../support/standInAdapters.js';

/** The stand-ins, with mistakes that would cost real money. */
export default async function carelessAdapters(env) {
  const { gateway, payouts, sms, recharge } = await standInAdapters(env);
  return {
    sms,
    gateway: {
      ...gateway,
      readEvents: async ({ body }) => [JSON.parse(body)],
      refund: refund => gateway.refund({ ...refund, refundId: randomUUID() }),
    },
    payouts: {
      ...payouts,
      payOut: payout => payouts.payOut({ ...payout, payoutId: randomUUID() }),
    },
    recharge: {
      ...recharge,
      recharge: order => recharge.recharge({ ...order, orderId: randomUUID() }),
    },
  };
}
