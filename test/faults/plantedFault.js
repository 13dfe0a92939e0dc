/** Every refund reaches the gateway one paisa short, while the ledger stays in order. */
export default function plant({ providers }) {
  const { gateway } = providers;
  const refund = request =>
    gateway.refund({ ...request, amountP: request.amountP - 1 });
  providers.gateway = Object.create(gateway, { refund: { value: refund } });
}
