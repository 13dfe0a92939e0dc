import { PaymentScreen } from './PaymentScreen';

export { ResumePayment as Host } from './ResumePayment';

export const screens = {
  Payment: {
    component: PaymentScreen,
    // While paying, going back may have to cancel first, which a swipe would skip.
    options: ({ route }) => ({ gestureEnabled: !route.params.attempt }),
  },
};
