/**
 * The payment gateway, which collects the shop's money. Every method is async, and rejects when
 * the gateway's answer is not known. A call that carries one of our ids is safe to repeat, and
 * gives the latest state. `customer` is `{id, phone, email?}`.
 *
 * A Report is `{paymentId, outcome, amountP, handle?, code?, ref?, source?, card?}`:
 *
 *   outcome   unknown             the partner has never heard of it
 *             pending             still open, also after a failed attempt
 *             success             paid. It stays so after a refund of ours
 *             declined            closed or expired, with no attempt open and no debit
 *             debitedThenFailed   the partner itself is sending a debit back
 *             reversed            and has done so
 *   handle    the adapter's own text, such as the partner's id. Later calls get it back, unless
 *             no answer ever came or release 0.1.0 made the payment
 *   code      a response code. While pending, `01` says that the payer has approved it, and any
 *             other names the last failed attempt
 *   ref       the bank's reference
 *   source    a label for the account or card that paid
 *   card      `{token, network, last4, issuer?}`, when the payer agreed to save it
 */
export default {
  /**
   * Gives `{banks: [{id, name}], emi: [{issuer, minP, months, yearlyRateBp}], down: [{method,
   * bankId?}]}`. An `issuer` is a bank's id.
   */
  listOptions: 'required',

  /**
   * `{paymentId, amountP, method, customer, expiresAt, returnUrl}`, with what applies of `upiApp`,
   * `platform`, `bankId`, `emi: {months, issuer?}`, `cardToken` and `saveCard`. Gives a Report
   * with `next`: `{upiLink}` for UPI, or else `{url, fields?}`. `fields` are posted to the `url`.
   */
  startPayment: 'required',
  /** `{paymentId, handle?}` gives a Report. */
  getPayment: 'required',
  /** `{paymentId, handle?}` tries to close it, and gives a Report whether or not that worked. */
  cancelPayment: 'optional',
  /** `{refundId, paymentId, handle?, amountP}` gives `{outcome, ref?}`: `pending`, or for good `landed` or `refused`. */
  refund: 'required',
  /** `{customer: {id}, token}` withdraws a saved card. */
  forgetCard: 'required',

  /**
   * `{day, cursor?}` gives `{items, cursor?}`: the lines of the settlements paid to the shop on
   * that Indian day. A line is `{id, kind, paymentId?, grossP, feeP, taxP, utr}`. `id` is the
   * line's own, and `kind` is `payment`, `refund`, `chargeback` or `adjustment`. `grossP` is
   * negative for money taken from the shop, and `feeP` does not include its GST, `taxP`.
   */
  listSettled: 'required',

  /**
   * `{headers, body}`, the body as raw text, gives null for a forgery. Otherwise it gives a list,
   * often empty, of:
   *
   *   {kind: 'payment', ...Report}
   *   {kind: 'refund', refundId, paymentId}
   *   {kind: 'dispute', disputeId, paymentId, amountP, status, respondBy}   `open`, `won` or `lost`
   */
  readEvents: 'required',
};
