import { StackActions } from '@react-navigation/native';
import * as Routes from '../../constants/routes.js';
import { navigationRef } from '../../utils/navigation';

const SUBJECTS = [
  { key: 'orderId', route: Routes.Order, icon: 'package-variant-closed' },
  { key: 'paymentId', route: Routes.Payment, icon: 'currency-inr' },
  { key: 'receivedId', route: Routes.Received, icon: 'arrow-bottom-left' },
  { key: 'savedBillerId', route: Routes.Bills, icon: 'receipt-text-outline' },
  { key: 'ticketId', route: Routes.Ticket, icon: 'headset' },
  { key: 'sessionId', route: Routes.Phones, icon: 'cellphone-lock' },
];

export const subjectOf = about => SUBJECTS.find(({ key }) => about?.[key]);

/** Opens what a notice is about, unless it is already showing. */
export function openSubject(about) {
  const subject = subjectOf(about);
  if (!subject) {
    return;
  }
  const id = about[subject.key];
  const { name, params } = navigationRef.getCurrentRoute();
  if (name !== subject.route || params?.id !== id) {
    navigationRef.dispatch(StackActions.push(subject.route, { id }));
  }
}
