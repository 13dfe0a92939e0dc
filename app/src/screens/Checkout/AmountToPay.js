import { useTranslation } from 'react-i18next';
import { Hint, Notice } from '../../components';
import { errorMessage } from '../../i18n';

/** What sits above the pay button: the total with what is in it, and why a chosen method cannot pay it. */
export function AmountToPay({ totalP, feeP, gstP, choice }) {
  const { t } = useTranslation('checkout');
  const { walletP, ruledOut } = choice;
  const context = [feeP > 0 && 'fee', gstP > 0 && 'gst']
    .filter(Boolean)
    .join('_');
  const parts = [
    t('total.sum', { context, totalP, feeP, gstP }),
    walletP > 0 && walletP < totalP && t('total.fromWallet', { walletP }),
  ];
  return (
    <>
      {ruledOut && (
        <Notice
          title={t('ruledOut', {
            method: t(`payment:picker.methods.${ruledOut.name}`),
          })}
          message={errorMessage(ruledOut.refusal)}
        />
      )}
      <Hint>{parts.filter(Boolean).join(' · ')}</Hint>
    </>
  );
}
