/**
 * The app stores' billing servers. Without this adapter, membership is switched off.
 *
 * Both methods give a Subscription, as the store reports it at that moment:
 *
 *   id          the same for every renewal, and unique across the stores
 *   planId      the plan that the app's Billing names
 *   priceP      what a renewal costs
 *   expiresAt   the end of what is paid for, with any grace period; after a refund, its time
 *   willRenew   true while the store means to charge again, or is retrying a failed charge
 *   manageUrl   the store's page on which the subscriber cancels
 *   charges     `[{id, amountP}]`, the recent ones or all: each id is booked once
 *   isSandbox   optional: true for a tester's or reviewer's purchase, whose charges are not money
 */
export default {
  /** `{receipt}`, from the app's Billing. Gives null unless the store issued it for a Potli plan. */
  checkReceipt: 'required',

  /** `{id}`. Gives null once the store has forgotten it. */
  getSubscription: 'required',
};
