import { bool } from 'envalid';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { bookChecks } from './bookChecks.js';
import { deletion } from './deletion.js';
import { followReversal, followUp } from './followUp.js';
import { gauges } from './gauges.js';
import { optionRoutes } from './optionRoutes.js';
import { partnerRoutes } from './partnerRoutes.js';
import { partner } from './partners.js';
import { followPayout } from './payouts.js';
import { checkPurposes } from './purposes.js';
import { landChargedBackRefunds, sendRefund } from './refundDelivery.js';
import { paymentRoutes } from './routes.js';

export default defineModule({
  tables: [
    'payments',
    'refunds',
    'payouts',
    'saved_cards',
    'bank_differences',
    'disputes',
  ],
  views: ['payment_outcomes', 'gateway_attempts'],
  settings: {
    BANK_PAYMENTS_PER_MINUTE: wholeNumber({ default: 120 }),
    WALLET_OWN_GOODS_ONLY: bool({ default: false }),
  },
  routes(app, ctx) {
    paymentRoutes(app, ctx);
    optionRoutes(app, ctx);
    app.register(async scope => partnerRoutes(scope, ctx));
  },
  start: checkPurposes,
  jobs: {
    'payments.followUp': followUp,
    'payments.reverse': followReversal,
    'payments.refund': sendRefund,
    'payments.payOut': followPayout,
    'payments.forgetCard': async (ctx, card) => {
      await partner(ctx, 'gateway').forgetCard(card);
    },
  },
  bookChecks,
  gauges,
  deletion,
  hooks: [
    'refundLanded',
    'payoutEnded',
    'disputeChanged',
    'upiCredited',
    'complaintChanged',
  ],
  on: { disputeChanged: landChargedBackRefunds },
  wording: new URL('wording/', import.meta.url),
});
