import { defineModule } from '../../../platform/defineModule.js';
import { wholeNumber } from '../../../platform/settings.js';
import { actionRoutes } from './actionRoutes.js';
import { bindingRoutes } from './bindingRoutes.js';
import {
  deletion,
  forgetLinks,
  unbind,
  unbindLater,
  withdrawUpiId,
} from './deletion.js';
import { linkRoutes } from './routes.js';

export default defineModule({
  tables: ['bank_links', 'upi_bindings'],
  needs: ['upi'],
  settings: { BANK_ACCOUNT_REQUESTS_PER_HOUR: wholeNumber({ default: 200 }) },
  routes(app, ctx) {
    bindingRoutes(app, ctx);
    linkRoutes(app, ctx);
    actionRoutes(app, ctx);
  },
  jobs: { 'bankLinks.withdraw': withdrawUpiId, 'bankLinks.unbind': unbind },
  on: { accountDetached: unbindLater, numberChanged: forgetLinks },
  deletion,
});
