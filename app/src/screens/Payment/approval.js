/** Where the payer approves a payment: on the `pad`, in another `app`, by a `qr` code or on the bank's `page`. */
export function approvalOf({ source, nextAction }) {
  if (source.upiApp) {
    return source.upiApp === 'qr' ? 'qr' : 'app';
  }
  return nextAction?.challenge ? 'pad' : 'page';
}
