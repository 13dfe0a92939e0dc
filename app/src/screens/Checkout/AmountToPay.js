import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow } from '../../components';

export function AmountToPay({ subtotalP, deliveryFeeP, walletP }) {
  const { t } = useTranslation('checkout');
  const totalP = subtotalP + deliveryFeeP;
  return (
    <View>
      <AmountRow
        label={
          deliveryFeeP > 0
            ? t('total.withFee', { subtotalP, deliveryFeeP })
            : t('total.free')
        }
        amountP={totalP}
      />
      {walletP > 0 && walletP < totalP && (
        <AmountRow
          label={t('total.fromWallet')}
          amountP={-walletP}
          color="positive"
        />
      )}
    </View>
  );
}
