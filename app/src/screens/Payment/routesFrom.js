import * as Routes from '../../constants/routes.js';

/** The form on which the same thing can be paid afresh, filled in. */
export function formRouteOf({ purpose, refId, amountP, payee }) {
  return {
    order: { name: Routes.PayOrder, params: { orderId: refId } },
    addMoney: { name: Routes.AddMoney, params: { amountP } },
    transfer: payee && {
      name: Routes.Amount,
      params: { vpa: payee.vpa, amountP, note: payee.note },
    },
    recharge: { name: Routes.Recharge },
    bill: { name: Routes.Bills },
  }[purpose];
}

/** Where to see what was bought. */
export function purchaseRouteOf({ purpose, refId, stage }) {
  const params = { id: refId };
  const oncePaid = name => (stage === 'paid' ? { name, params } : undefined);
  return {
    order: { name: Routes.Order, params },
    recharge: oncePaid(Routes.RechargeStatus),
    bill: oncePaid(Routes.BillStatus),
    flight: oncePaid(Routes.Trip),
    membership: { name: Routes.Membership },
  }[purpose];
}
