import { defineModule } from '../../../platform/defineModule.js';
import { routes } from './routes.js';
import { followSubscription } from './subscriptions.js';

export default defineModule({
  tables: ['subscriptions'],
  needs: ['store'],
  routes,
  jobs: { 'membership.follow': followSubscription },
  deletion: {
    // The store would go on charging for an account that is gone. With no store to ask, no
    // cancellation could ever be heard of.
    obstacles: {
      membershipRenews: ({ db, providers }, userId) =>
        providers.store &&
        db.one`
          select id from subscriptions where user_id = ${userId} and will_renew limit 1`,
    },
    erases: ['subscriptions'],
  },
});
