import { useTranslation } from 'react-i18next';
import { Button } from '..';

/** Names the chosen method and what it will pay. Takes a Button's props too. */
export function PayButton({ choice, loading, disabled, ...button }) {
  const { t } = useTranslation('payment');
  return (
    <Button
      needsNetwork
      label={choice.isReady ? t(`payBy.${choice.method}`) : t('pay')}
      amountP={choice.restP || choice.walletP || undefined}
      disabled={disabled || !choice.isReady}
      loading={loading || choice.accountAction.isRunning}
      {...button}
    />
  );
}
