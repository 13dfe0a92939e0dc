import * as Routes from '../../constants/routes.js';
import { PaymentScreen } from './PaymentScreen';
import { ReceivedScreen } from './ReceivedScreen';
import { RedirectRefundScreen } from './RedirectRefundScreen';

export { AttemptWatcher as Host } from './AttemptWatcher';

export const screens = {
  [Routes.RedirectRefund]: RedirectRefundScreen,
  [Routes.Payment]: {
    component: PaymentScreen,
    // While paying, going back may have to cancel first, which a swipe would skip.
    options: ({ route }) => ({ gestureEnabled: !route.params.attempt }),
  },
  [Routes.Received]: ReceivedScreen,
};
