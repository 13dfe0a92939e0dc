import { useTranslation } from 'react-i18next';
import { recoveryBinding, useSignInByPin } from '../../../api/recovery';
import { Button, Notice } from '../../../components';
import { PhoneVerification } from '../../../components/payment';
import { errorMessage } from '../../../i18n';
import { accountActionRefusal } from '../../../utils/payments';

const reasonFor = error =>
  error.responseCode
    ? accountActionRefusal(error.responseCode)
    : errorMessage(error);

export function ByPinScreen({ route }) {
  const { t } = useTranslation('signIn');
  const { phone, recoveryToken } = route.params;
  const { mutate: signIn, error, isPending } = useSignInByPin(recoveryToken);
  return (
    <PhoneVerification
      title={t('recovery.proofs.pin.title')}
      phone={phone}
      leadsTo="pin"
      binding={recoveryBinding(recoveryToken)}
      onBound={signIn}
      next={
        <>
          {error && <Notice tone="negative" message={reasonFor(error)} />}
          <Button
            needsNetwork
            label={t('payment:enterPin')}
            loading={isPending}
            onPress={signIn}
          />
        </>
      }
    />
  );
}
