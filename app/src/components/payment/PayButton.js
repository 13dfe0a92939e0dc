import { useTranslation } from 'react-i18next';
import { upiAppName } from '../../utils/payments';
import { Button } from '..';

function wayOf({ method, upiApp }) {
  if (method !== 'upi' || !upiApp) {
    return method;
  }
  return upiApp === 'qr' ? 'qr' : 'app';
}

/** Names the chosen method and what it will pay. Takes a Button's props too. */
export function PayButton({ choice, disabled, ...button }) {
  const { t } = useTranslation('payment');
  return (
    <Button
      needsNetwork
      label={
        choice.isReady
          ? t(`payBy.${wayOf(choice)}`, { app: upiAppName(choice.upiApp) })
          : t('pay')
      }
      amountP={choice.restP || choice.walletP || undefined}
      disabled={disabled || !choice.isReady}
      {...button}
    />
  );
}
