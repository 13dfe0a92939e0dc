import { purposeFor, unanswered } from '../purchases/index.js';
import { offer } from './recharges.js';
import { routes } from './routes.js';

export default {
  needs: ['bank', 'recharge'],
  routes,
  ...purposeFor(offer),
  deletion: { obstacles: { rechargeOpen: unanswered(offer) } },
  notices: {
    rechargeDone: {
      en: ['Recharge done', '{title} has been recharged with {amountP}.'],
      hi: ['रिचार्ज हो गया', '{title} पर {amountP} का रिचार्ज हो गया है।'],
    },
    rechargeFailed: {
      en: [
        'Recharge failed',
        'The operator could not recharge {title}. We are refunding {refundP}.',
      ],
      hi: [
        'रिचार्ज नहीं हुआ',
        'ऑपरेटर {title} का रिचार्ज नहीं कर सका। हम {refundP} लौटा रहे हैं।',
      ],
    },
  },
};
