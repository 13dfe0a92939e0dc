import { DAY_S } from '../../../rules/time.js';
import { defineModule } from '../../platform/defineModule.js';
import { wholeNumber } from '../../platform/settings.js';
import { guards } from './accounts/guards.js';
import { accountRoutes } from './accounts/routes.js';
import { forgetExpiredSessions } from './accounts/sessions.js';
import { bannerRoutes } from './banners/routes.js';
import { fileRoutes } from './catalogue/fileRoutes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { commands } from './commands.js';
import { consoleRoutes } from './consoleRoutes.js';
import { correctionRoutes } from './corrections/routes.js';
import { countRoutes } from './counts.js';
import { couponRoutes } from './coupons/routes.js';
import { logRoutes } from './log/routes.js';
import { orderRoutes } from './orders/routes.js';
import { paymentRoutes } from './payments/routes.js';
import { reviewRoutes } from './reviews/routes.js';
import { shopperAccountRoutes } from './shopperAccounts/routes.js';
import { searchRoutes } from './searches/routes.js';
import { ticketRoutes } from './tickets/routes.js';
import { zoneRoutes } from './zones/routes.js';

export default defineModule({
  tables: ['staff', 'staff_sessions', 'staff_passkeys', 'staff_actions'],
  settings: { STAFF_SIGN_IN_HOURS: wholeNumber({ default: 12 }) },
  guards,
  routes(app, ctx) {
    consoleRoutes(app);
    accountRoutes(app, ctx);
    countRoutes(app, ctx);
    ticketRoutes(app, ctx);
    shopperAccountRoutes(app, ctx);
    reviewRoutes(app, ctx);
    orderRoutes(app, ctx);
    paymentRoutes(app, ctx);
    correctionRoutes(app, ctx);
    catalogueRoutes(app, ctx);
    app.register(async scope => fileRoutes(scope, ctx));
    bannerRoutes(app, ctx);
    couponRoutes(app, ctx);
    searchRoutes(app, ctx);
    zoneRoutes(app, ctx);
    logRoutes(app, ctx);
  },
  jobs: { 'staff.tidy': forgetExpiredSessions },
  schedules: { 'staff.tidy': DAY_S },
  commands,
});
