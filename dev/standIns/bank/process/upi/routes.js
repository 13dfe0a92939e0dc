import { BANKS } from '../directory.js';
import { operationRoutes } from '../parts.js';
import { getPayment } from './transfers.js';

export function upiRoutes(app, bank) {
  const { accounts, bindings, complaints, npci, pad } = bank;
  const whenBound = operate => request =>
    bindings.isBound(request) ? operate(request) : { refused: 'notBound' };

  operationRoutes(app, bank, 'upi', {
    startBinding: bindings.start,
    getBinding: bindings.status,
    unbind: bindings.unbind,
    listBanks: () => BANKS.map(({ id, name }) => ({ id, name })),
    findAccounts: whenBound(request =>
      npci.allowsToday('accountSearch', request.customer.id)
        ? accounts.find(request)
        : { refused: 'limit' },
    ),
    linkAccount: whenBound(accounts.link),
    unlinkAccount: accounts.unlink,
    resolvePayee: accounts.resolve,
    prepare: whenBound(pad.prepare),
    submit: whenBound(pad.submit),
    getPayment: request => getPayment(bank, request),
    complain: complaints.complain,
  });
}
