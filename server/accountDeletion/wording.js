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
  nowhereToPayOut: 'Link a bank account to receive your wallet’s balance.',
};

export const notices = {
  payoutRefused: {
    en: [
      'Your account was not deleted',
      'Your bank refused {amountP}, so it is back in your wallet. Make another bank account primary and try again.',
    ],
    hi: [
      'आपका खाता हटाया नहीं गया',
      'आपके बैंक ने {amountP} स्वीकार नहीं किए, इसलिए वे आपके वॉलेट में लौट आए हैं। किसी और बैंक खाते को मुख्य बनाकर फिर कोशिश करें।',
    ],
  },
  deletionStopped: {
    en: [
      'Your account was not deleted',
      '{amountP} has reached your bank, but something new is open in your account. Ask again once it has finished.',
    ],
    hi: [
      'आपका खाता हटाया नहीं गया',
      '{amountP} आपके बैंक में पहुँच गए हैं, पर आपके खाते में कोई नया काम बाकी है। उसके पूरा होने पर फिर कोशिश करें।',
    ],
  },
};
