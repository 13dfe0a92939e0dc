import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { PayButton } from '../../components/payment';
import { AmountToPay } from './AmountToPay';

/** The total and the pay button, or in its place whatever must be chosen first. */
export function CheckoutAction({ delivery, choice, isBusy, onPlace }) {
  const { t } = useTranslation('checkout');
  const { addAddress, editAddress, openSheet } = delivery;
  const step = {
    address: { label: t('address.add'), onPress: addAddress },
    state: { label: t('addresses:editTitle'), onPress: editAddress },
    servedAddress: {
      label: t('address.chooseAnother'),
      onPress: () => openSheet('address'),
    },
    slot: { label: t('slot.title'), onPress: () => openSheet('slot') },
  }[delivery.missing];
  return (
    <>
      <AmountToPay {...delivery.option} choice={choice} />
      {step ? (
        <Button needsNetwork {...step} />
      ) : (
        <PayButton choice={choice} loading={isBusy} onPress={onPlace} />
      )}
    </>
  );
}
