/**
 * The bill payment network. Every method is async, and rejects when its answer is not known.
 *
 * A Biller is `{id, name, category, area?, consumerNoFormat: {label, minLength, maxLength, digitsOnly}}`,
 * with a category of rules/bills.js.
 */
export default {
  /** `{category}` gives `[Biller]`. */
  listBillers: 'required',
  /** `{billerId}` gives a Biller or null. */
  getBiller: 'required',
  /**
   * `{billerId, consumerNo}` gives `{billNo, consumerName, dueP, dueDate}`, `{dueP: 0}` when
   * nothing is due, or null when the biller has no such consumer. `billNo` is new for each bill.
   */
  fetchBill: 'required',
  /**
   * `{orderId, billerId, consumerNo, billNo, amountP}` gives `{outcome, ref?}`. `outcome` is
   * `pending`, `success` or `failed`, and the last two are final. The same `orderId` never pays
   * twice: it gives the state of the first order.
   */
  payBill: 'required',
};
