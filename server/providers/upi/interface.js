/**
 * The PSP bank, which makes Potli a UPI app. Every method is async, and rejects when the bank's
 * answer is not known. A Report is as in ../gateway/interface.js; `RB` is the code of a deemed one.
 *
 * Each call about a user carries `customer`, which is `{id, phone, name?}`, or only `{id}` once
 * the user has gone. The calls marked "bound" also carry `device`, the text of the app's UpiPad.
 * In place of its answer, such a call may give `{refused: 'notBound'}`, when that is not the phone
 * and SIM that were bound, or `{refused: 'limit'}`.
 *
 * An action is `{id, kind, accountRef}`. Its kind is one of:
 *
 *   balance, changePin
 *   setPin   with `proof`: `{cardLast6, cardExpiry}` or `{aadhaarFirst6}`
 *   pay      with `amountP`, `payee: {vpa, note?, qrText?}` and `via`, which is `typed`, `scan`,
 *            `gallery`, `link` or `self`. Its `id` is the payment's
 */
export default {
  /** `{device}` gives `{to, text, expiresAt}`, the SMS that the phone must send, or `{refused: 'limit'}`. */
  startBinding: 'required',
  /** `{device, text}` gives `pending`, `bound`, `expired` or `wrongNumber`. */
  getBinding: 'required',
  /** Forgets the customer's phone, and stops their mobile number from naming their accounts. */
  unbind: 'required',

  /** Gives `[{id, name}]`. Use the gateway's id for the same bank. */
  listBanks: 'required',
  /** Bound. `{bankId}` gives `[{accountRef, bankId, bankName, maskedAccount, accountType, hasPin}]`. */
  findAccounts: 'required',
  /**
   * Bound. `{accountRef, vpa?, primary, mapNumber}` links an account, or changes a linked one.
   * Gives the account with its `vpa`, or `{suggestions}` when the wanted `vpa` is not to be had,
   * or null when the account is not this customer's. With `mapNumber`, money sent to the
   * customer's mobile number reaches the primary account.
   */
  linkAccount: 'required',
  /** `{accountRef}` withdraws its UPI ID. */
  unlinkAccount: 'required',
  /**
   * `{vpa}` or `{number}` gives `{vpa, name, mcc, verified}`, or null when there is no such payee.
   * A `number` has 8 to 10 digits, an account is `<number>@<IFSC>.ifsc.npci`, and a person's `mcc` is `0000`.
   */
  resolvePayee: 'required',

  /** Bound. `{action}` gives `{challenge, url?}`: text for the UpiPad, and the pad's address if it is a web page. It moves no money. */
  prepare: 'required',
  /**
   * Bound. `{action, credential, sentAt}` gives a Report for `pay`, and otherwise `{code,
   * balanceP?}`, where `00` is success. Never store, log or resend a credential.
   */
  submit: 'required',
  /** `{paymentId, handle?, askNpci}` gives a Report: from the bank's own record, unless `askNpci`. */
  getPayment: 'required',
  /** `{complaintId, paymentId, reason}` gives `{status, ref?}`: `open`, `closed` or `refused`. A repeat gives the latest status. */
  complain: 'required',

  /**
   * `{headers, body}`, the body as raw text, gives null for a forgery. Otherwise it gives a list,
   * often empty, of:
   *
   *   {kind: 'payment', ...Report}
   *   {kind: 'credit', ref, vpa, payer: {name, vpa}, amountP, note?}
   *   {kind: 'complaint', complaintId, paymentId, status, ref}
   */
  readEvents: 'required',
};
