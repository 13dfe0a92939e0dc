import { routes } from './routes.js';
import { followSubscription } from './subscriptions.js';

export default {
  needs: ['store'],
  routes,
  jobs: { 'membership.follow': followSubscription },
};
