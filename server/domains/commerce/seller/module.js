import { defineModule } from '../../../platform/defineModule.js';
import { requireWholeSeller, settings } from './settings.js';
import { warnOfUnratedProducts } from './unrated.js';

export default defineModule({
  settings,
  async start(ctx) {
    requireWholeSeller(ctx);
    await warnOfUnratedProducts(ctx);
  },
});
