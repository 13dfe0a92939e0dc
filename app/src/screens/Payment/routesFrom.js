/** The form on which the same thing can be paid afresh, filled in. */
export function formRouteOf({ purpose, refId, amountP, payee }) {
  return {
    order: { name: 'PayOrder', params: { orderId: refId } },
    addMoney: { name: 'AddMoney', params: { amountP } },
    transfer: payee && {
      name: 'Amount',
      params: { vpa: payee.vpa, amountP, note: payee.note },
    },
    recharge: { name: 'Recharge' },
    bill: { name: 'Bills' },
  }[purpose];
}

/** Where to see what was bought. */
export function purchaseRouteOf({ purpose, refId, stage }) {
  const params = { id: refId };
  const oncePaid = name => (stage === 'paid' ? { name, params } : undefined);
  return {
    order: { name: 'Order', params },
    recharge: oncePaid('RechargeStatus'),
    bill: oncePaid('BillStatus'),
    flight: oncePaid('Trip'),
    membership: { name: 'Membership' },
  }[purpose];
}
