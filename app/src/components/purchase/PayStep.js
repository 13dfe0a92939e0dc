import { ErrorNotice, Screen } from '..';
import { PayButton, PayMethodPicker } from '../payment';

/** What is being bought, then the ways to pay for it. `step` comes from `usePayStep`; until it has an amount, `footer` shows. */
export function PayStep({ title, step, onPay, footer, children }) {
  const { amountP, choice, error, isPaying } = step;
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
