import { DAY_S } from '../../../../rules/time.js';
import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { bookChecks } from './bookChecks.js';
import { callbackRoutes } from './callbackRoutes.js';
import { deletion } from './deletion.js';
import { followReversal, followUp } from './followUp.js';
import { gauges } from './gauges.js';
import { optionRoutes } from './optionRoutes.js';
import { followPayout } from './payouts.js';
import { checkPurposes } from './purposes.js';
import { reconcile } from './reconcile.js';
import { sendRefundToBank } from './refunds.js';
import { paymentRoutes } from './routes.js';

export default defineModule({
  tables: [
    'payments',
    'refunds',
    'payouts',
    'saved_cards',
    'bank_differences',
    'reconciliations',
  ],
  views: ['payment_outcomes'],
  needs: ['bank'],
  settings: { BANK_PAYMENTS_PER_MINUTE: wholeNumber({ default: 120 }) },
  routes(app, ctx) {
    paymentRoutes(app, ctx);
    optionRoutes(app, ctx);
    app.register(async scope => callbackRoutes(scope, ctx));
  },
  start: checkPurposes,
  jobs: {
    'payments.followUp': followUp,
    'payments.reverse': followReversal,
    'payments.refund': sendRefundToBank,
    'payments.payOut': followPayout,
    'payments.reconcile': reconcile,
    'payments.forgetCard': async (ctx, card) => {
      await ctx.providers.bank.forgetCard(card);
    },
  },
  schedules: { 'payments.reconcile': DAY_S },
  bookChecks,
  gauges,
  deletion,
  hooks: ['payoutEnded'],
  wording: new URL('wording/', import.meta.url),
});
