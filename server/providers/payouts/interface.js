/** The payout service, which sends the shop's money out. A method rejects when its answer is not known. */
export default {
  /**
   * `{payoutId, amountP, name, to}` gives `{outcome, ref?}`: `pending`, `landed`, `refused`, or
   * `reversed` when it came back after landing. The same `payoutId` never pays twice, and gives
   * the latest state.
   *
   * `to` is `{vpa}` or `{account, ifsc}`. For an account linked through the `upi` adapter it has
   * that adapter's `accountRef`, and no `vpa` once the UPI ID has been withdrawn. Answer `refused`
   * if you cannot reach it.
   */
  payOut: 'required',

  /** `{headers, body}` gives null for a forgery, or a list of `{kind: 'payout', payoutId, outcome, ref?}`. */
  readEvents: 'required',
};
