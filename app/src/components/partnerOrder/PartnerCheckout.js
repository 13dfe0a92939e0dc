import { ErrorNotice, Screen } from '..';
import { PayButton, PayMethodPicker } from '../payment';

/** What is being bought, then the ways to pay for it. `checkout` comes from `usePartnerCheckout`; until it has an amount, `footer` shows. */
export function PartnerCheckout({ title, checkout, onPay, footer, children }) {
  const { amountP, choice, error, isPaying } = checkout;
  const payButton = (
    <>
      <ErrorNotice error={error} />
      <PayButton choice={choice} loading={isPaying} onPress={onPay} />
    </>
  );
  return (
    <Screen title={title} footer={amountP ? payButton : footer}>
      {children}
      {Boolean(amountP) && <PayMethodPicker choice={choice} />}
    </Screen>
  );
}
