/** The ways to pay for a recharge, a bill or a flight. */
export const PURCHASE_METHODS = ['wallet', 'upi', 'card', 'netbanking'];

export const awaitsPartner = ({ status }) =>
  status === 'processing' || status === 'cancelling';
