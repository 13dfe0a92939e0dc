import { defineModule } from '../../platform/defineModule.js';
import { findProvingLink } from './proof.js';
import { routes } from './routes.js';

export default defineModule({
  needs: ['upi'],
  routes,
  on: {
    ownershipProof: async (ctx, userId) =>
      ctx.providers.upi && (await findProvingLink(ctx, userId)) && 'pin',
  },
});
