import { wholeNumber } from '../platform/settings.js';
import { purposeFor, unanswered } from '../purchases/index.js';
import { checkForBill } from './dueBills.js';
import { offer } from './offer.js';
import { routes } from './routes.js';

const { purposes, jobs } = purposeFor(offer);

export default {
  needs: ['bank', 'billers'],
  settings: { BILL_LOOKUPS_PER_HOUR: wholeNumber({ default: 120 }) },
  routes,
  purposes,
  jobs: { ...jobs, 'bill.check': checkForBill },
  deletion: {
    obstacles: { billOpen: unanswered(offer) },
    erases: ['saved_billers'],
  },
  notices: {
    billPaid: {
      en: ['Bill paid', 'The biller has received {amountP} for {title}.'],
      hi: ['बिल भर दिया गया', 'बिलर को {title} के {amountP} मिल गए हैं।'],
    },
    billFailed: {
      en: [
        'Bill payment failed',
        'The biller did not take your payment for {title}. We are refunding {refundP}.',
      ],
      hi: [
        'बिल का भुगतान नहीं हुआ',
        'बिलर ने {title} का आपका भुगतान नहीं लिया। हम {refundP} लौटा रहे हैं।',
      ],
    },
  },
};
