import { setTimeout as wait } from 'node:timers/promises';
import { BANKS, EMI_RATES } from './directory.js';

const operations = ({ accounts, payments, publicUrl }) => ({
  listBanks: () => BANKS.map(({ id, name }) => ({ id, name })),
  listEmiRates: () => EMI_RATES,
  findAccounts: accounts.find,
  linkAccount: accounts.link,
  unlinkAccount: accounts.unlink,
  resolvePayee: accounts.resolve,
  startAccountAction(request) {
    const { id } = accounts.startAction(request);
    return { id, url: `${publicUrl}/account/${id}` };
  },
  getAccountAction({ accountRef, id }) {
    const action = accounts.actions.get(id);
    return action?.accountRef === accountRef
      ? { status: action.status, code: action.code, balanceP: action.balanceP }
      : null;
  },
  startPayment: payments.start,
  getPayment: ({ paymentId }) => payments.report(paymentId),
  cancelPayment: payments.cancel,
  reversePayment: payments.reverse,
  refund: payments.refund,
  payOut: payments.payOut,
  forgetCard: () => null,
  statement: period => payments.books.partnerStatement(period),
});

/** The API that Potli's server calls. */
export function partnerRoutes(app, bank) {
  const { behaviour, secret } = bank;
  for (const [name, operate] of Object.entries(operations(bank))) {
    app.post(`/api/${name}`, async (request, reply) => {
      const hangUp = () => reply.hijack().raw.destroy();
      if (request.headers.authorization !== secret) {
        return reply.code(401).send({ message: 'Unknown partner.' });
      }
      if (behaviour.happens('lostRequests')) {
        return hangUp();
      }
      const result = operate(request.body) ?? null;
      if (behaviour.happens('slowReplies')) {
        await wait(behaviour.now.slowMs);
      }
      return behaviour.happens('lostReplies') ? hangUp() : { result };
    });
  }
}
