/**
 * The recharge aggregator. Every method is async, and rejects when its answer is not known.
 * Operators' ids and plans' kinds are those of rules/recharge.js.
 */
export default {
  /** `{service, number}`, where `service` is `mobile` or `dth`, gives `{operator, circle?}` or null. */
  detectOperator: 'required',
  /**
   * `{operator, number}` gives `[{id, kind, amountP, description, validityDays?}]`, or null when
   * the operator has no such subscriber.
   */
  listPlans: 'required',
  /**
   * `{orderId, operator, number, planId, amountP}` gives `{outcome, ref?}`. `outcome` is `pending`,
   * `success` or `failed`, and the last two are final. The same `orderId` never recharges twice:
   * it gives the state of the first order.
   */
  recharge: 'required',
};
