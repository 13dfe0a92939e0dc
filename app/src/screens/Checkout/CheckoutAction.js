import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { PayButton } from '../../components/payment';
import { AmountToPay } from './AmountToPay';

function missingStep({ address, option, slot, addAddress, openSheet }, t) {
  if (!address) {
    return { label: t('address.add'), onPress: addAddress };
  }
  if (!address.served) {
    return {
      label: t('address.chooseAnother'),
      onPress: () => openSheet('address'),
    };
  }
  return option.type === 'slot' && !slot
    ? { label: t('slot.title'), onPress: () => openSheet('slot') }
    : null;
}

/** The total and the pay button, or in its place whatever must be chosen first. */
export function CheckoutAction({ cart, delivery, choice, isPlacing, onPlace }) {
  const { t } = useTranslation('checkout');
  const step = missingStep(delivery, t);
  return (
    <>
      <AmountToPay
        subtotalP={cart.subtotalP}
        deliveryFeeP={delivery.option.feeP}
        walletP={choice.walletP}
      />
      {step ? (
        <Button needsNetwork {...step} />
      ) : (
        <PayButton choice={choice} loading={isPlacing} onPress={onPlace} />
      )}
    </>
  );
}
