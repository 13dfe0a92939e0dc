import * as Routes from '../../constants/routes.js';

export { AttemptWatcher as Host } from './AttemptWatcher';

export const screens = {
  [Routes.RedirectRefund]: () =>
    require('./RedirectRefundScreen').RedirectRefundScreen,
  [Routes.Payment]: {
    getComponent: () => require('./PaymentScreen').PaymentScreen,
    // While paying, going back may have to cancel first, which a swipe would skip.
    options: ({ route }) => ({ gestureEnabled: !route.params.attempt }),
  },
  [Routes.Received]: () => require('./ReceivedScreen').ReceivedScreen,
};
