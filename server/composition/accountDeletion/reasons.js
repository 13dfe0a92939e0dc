/** A sentence for each obstacle that a feature can name. */
export const REASONS = {
  paymentOpen: 'A payment is still with the bank.',
  refundOpen: 'A refund is on its way to you.',
  orderOpen: 'An order is still open.',
  returnOpen: 'A return is still open.',
  claimOpen: 'A claim is waiting for our answer.',
  rechargeOpen: 'A recharge is still with the operator.',
  billOpen: 'A bill payment is still with the biller.',
  flightOpen: 'You have a flight coming up.',
  membershipRenews: 'Your membership is set to renew.',
  nowhereToPayOut:
    'Say where the rest of your wallet should go, or give it up.',
};
