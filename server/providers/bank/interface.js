/**
 * The partner bank. Every method is async, and rejects when the bank's answer is not known.
 *
 * A Report is `{paymentId, amountP, outcome, code?, ref?, source?, card?}`. `outcome` is
 * `unknown` (the bank has never heard of it), `pending`, `success`, `declined` (no debit),
 * `debitedThenFailed` or `reversed`. `source` labels the account or card that paid, and `card`
 * is `{token, network, last4}` when the payer agreed to save it.
 */
export default {
  /** Gives `[{id, name}]`, for linking an account and for net banking. */
  listBanks: 'required',
  /** Gives `[{months, yearlyRateBp}]`. */
  listEmiRates: 'required',

  /** `{phone, bankId}` gives `[{accountRef, bankName, maskedAccount, accountType, hasPin}]`. */
  findAccounts: 'required',
  /** `{phone, accountRef, name}` gives that account with its `vpa`, or null if it is not that number's. */
  linkAccount: 'required',
  /** `{accountRef}` withdraws its UPI ID. */
  unlinkAccount: 'required',
  /** `{accountRef, action, returnUrl}` gives `{id, url}`, the bank's page. `action` is `balance` or `setPin`. */
  startAccountAction: 'required',
  /** `{accountRef, id}` gives `{status, code?, balanceP?}` or null. `status` is `pending`, `success` or `failed`. */
  getAccountAction: 'required',
  /** `{vpa}` or `{phone}` gives `{vpa, name}`, or null when there is no such payee. */
  resolvePayee: 'required',

  /**
   * `{paymentId, amountP, method, phone, returnUrl}` with what applies of `accountRef`,
   * `cardToken`, `saveCard`, `bankId`, `emiMonths` and `payee: {vpa, note, qrText}`.
   * Gives a Report with the `url` of the bank's page. The same `paymentId` never starts a second payment.
   */
  startPayment: 'required',
  /** `{paymentId}` gives a Report. */
  getPayment: 'required',
  /** `{paymentId}` declines it for good, also if it has yet to arrive, unless the payer has approved it. Gives a Report. */
  cancelPayment: 'required',
  /** `{paymentId}` returns a failed payment's debit, once however often it is asked. Gives a Report. */
  reversePayment: 'required',
  /** `{refundId, paymentId, amountP}` gives `{landed}`. The same `refundId` never pays twice. */
  refund: 'required',
  /**
   * `{payoutId, accountRef, amountP}` sends a wallet's money to its owner's account, linked or since
   * unlinked. Gives `{outcome}`: `pending`, or for good `landed` or `refused`. The same `payoutId` never pays twice.
   */
  payOut: 'required',
  /** `{token}` withdraws a saved card. */
  forgetCard: 'required',

  /** `{headers, body}`, the body as raw text, gives a Report, or null when the signature is wrong. */
  readCallback: 'required',
  /**
   * `{from, to, cursor?}` gives `{items: [{paymentId, netDebitP}], cursor?}`: each payment that
   * moved money in that time, with all that the payer has been debited for it, less all given back.
   * A payout is listed under its `payoutId`, as a negative debit.
   */
  statement: 'required',
};
