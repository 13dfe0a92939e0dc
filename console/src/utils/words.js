import { formatRupees } from '@potli/rules';
import { STAGES } from '@potli/rules/paymentStages.js';

// A state is `[label, tone]`, as `Pill` shows it.

export const ORDER_STATES = {
  awaitingPayment: ['Awaiting payment', 'caution'],
  placed: ['Placed'],
  packed: ['Packed'],
  shipped: ['Shipped'],
  outForDelivery: ['Out for delivery'],
  delivered: ['Delivered', 'positive'],
  cancelled: ['Cancelled', 'negative'],
  returnRequested: ['Return requested', 'caution'],
  returned: ['Returned'],
  refunded: ['Refunded'],
  partlyRefunded: ['Partly refunded'],
  late: ['Late', 'negative'],
};

export const RETURN_REASONS = {
  damaged: 'Damaged',
  wrongItem: 'Wrong item',
  size: 'Doesn’t fit',
  quality: 'Poor quality',
  notNeeded: 'No longer needed',
  other: 'Other',
};

export const RETURN_STATES = {
  open: ['Open', 'caution'],
  received: ['Received', 'positive'],
  rejected: ['Rejected', 'negative'],
};

export const TICKET_STATES = {
  open: ['Waiting', 'caution'],
  answered: ['Answered', 'positive'],
  closed: ['Closed'],
};

const MONEY_TONES = {
  unknown: 'caution',
  untouched: 'negative',
  kept: 'positive',
  returning: 'caution',
};

export const PAYMENT_STATES = {
  ...Object.fromEntries(
    Object.entries(STAGES).map(([name, { label, money }]) => [
      name,
      [label, MONEY_TONES[money]],
    ]),
  ),
  refunded: ['Refunded'],
  partlyRefunded: ['Partly refunded'],
};

export const REFUND_STATES = {
  landed: ['Landed', 'positive'],
  onItsWay: ['On its way', 'caution'],
  refused: ['Waiting for the shopper', 'negative'],
};

export const DEAL_STATES = {
  upcoming: ['Upcoming'],
  membersOnly: ['Members only', 'caution'],
  running: ['Running', 'positive'],
  soldOut: ['Sold out', 'negative'],
  notCheaper: ['Off: not below the usual price', 'negative'],
  withdrawn: ['Off: product withdrawn', 'negative'],
  unrated: ['Off: product has no GST rate', 'negative'],
};

export const WHERE_THE_MONEY_IS = {
  pending: 'Waiting for the payer or the bank.',
  paid: 'The money arrived.',
  declined: 'Nothing was taken.',
  abandoned:
    'The payer left without paying. Any money that still comes is refunded.',
  timedOut: 'No answer in five minutes. Potli keeps asking the bank.',
  reversing: 'Debited, then failed. The bank is to send it back.',
  reversed: 'The bank sent the money back.',
  paidLate: 'Debited after it had failed. A refund was started.',
  refundedLate: 'The refund reached the bank.',
};

export const PARTNER_ANSWERS = {
  processing: 'None yet. Potli keeps asking',
  success: 'Confirmed',
  failed: 'Refused',
  givenUp: 'None. Staff failed it',
  deliveredLate: 'Confirmed after staff had refunded it. Written off',
  cancelling: 'None yet to the cancellation. Potli keeps asking',
  cancelled: 'Cancelled',
};

export const DELIVERY_TYPES = {
  standard: 'Standard',
  oneDay: '1-day',
  twoDay: '2-day',
};

export const CLAIMS = {
  notArrived: 'Did not arrive',
  notAsDescribed: 'Not as described',
};

export const REFUND_REASONS = {
  cancelled: 'Cancelled',
  itemsCancelled: 'Cancelled items',
  deliveryFailed: 'Failed delivery',
  returned: 'Return',
  partnerFailed: 'Not delivered by the operator, biller or airline',
  guarantee: 'Purchase guarantee',
  paidLate: 'Paid too late',
  walletClosed: 'Account deleted',
  chargedBack: 'Lost chargeback',
};

export const ROLES = {
  packer: 'Packer',
  agent: 'Agent',
  admin: 'Administrator',
};

export const formatCount = count => count.toLocaleString('en-IN');

export const rupeesIfAny = paise => paise > 0 && formatRupees(paise);

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

export const describeVariant = ({ sku, options }) =>
  joinFacts(...Object.values(options), `SKU ${sku}`);
