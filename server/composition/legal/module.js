import { defineModule } from '../../platform/defineModule.js';
import { withForms } from '../../platform/http/pages.js';
import { archiveTexts, recordConsent } from './consent.js';
import { dataCopyRoutes } from './dataCopy/routes.js';
import { aboutPages } from './pages/about.js';
import { deletionPages } from './pages/deletion.js';
import { legalRoutes } from './routes.js';
import { legalSettings, warnOfMissing } from './shop.js';

export default defineModule({
  tables: ['legal_versions', 'consents'],
  settings: legalSettings,
  async start(ctx) {
    warnOfMissing(ctx);
    await archiveTexts(ctx);
  },
  routes(app, ctx) {
    legalRoutes(app, ctx);
    dataCopyRoutes(app, ctx);
    aboutPages(app, ctx);
    withForms(app, scope => deletionPages(scope, ctx));
  },
  on: { signedIn: (ctx, userId) => recordConsent(ctx, userId, 'signingIn') },
  deletion: { keeps: ['consents'] },
  wording: new URL('wording/', import.meta.url),
});
