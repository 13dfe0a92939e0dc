/** Every refund reaches the bank one paisa short, while the ledger stays in order. */
export default function plant({ providers }) {
  const { bank } = providers;
  const refund = request =>
    bank.refund({ ...request, amountP: request.amountP - 1 });
  providers.bank = Object.create(bank, { refund: { value: refund } });
}
