import { defineModule } from '../../../platform/defineModule.js';
import { requireWholeSeller, settings } from './settings.js';
import { holdBackUnratedProducts } from './unrated.js';

export default defineModule({
  settings,
  async start(ctx) {
    requireWholeSeller(ctx);
    await holdBackUnratedProducts(ctx);
  },
});
