import { randomUUID } from 'node:crypto';
import standInAdapters from '../../support/standInAdapters.js';

/** The stand-ins, with mistakes that would cost real money. */
export default async function carelessAdapters(env) {
  const { bank, sms, recharge } = await standInAdapters(env);
  return {
    sms,
    bank: {
      ...bank,
      readCallback: async ({ body }) => JSON.parse(body),
      refund: refund => bank.refund({ ...refund, refundId: randomUUID() }),
    },
    recharge: {
      ...recharge,
      recharge: order => recharge.recharge({ ...order, orderId: randomUUID() }),
    },
  };
}
