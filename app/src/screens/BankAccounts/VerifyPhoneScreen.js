import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { ownBinding, rememberBinding } from '../../api/binding';
import { Button, IconButton } from '../../components';
import { PhoneVerification } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useFinishStep } from '../../hooks/steps';

export function VerifyPhoneScreen({ navigation, route }) {
  const { t } = useTranslation('bankAccounts');
  const phone = useMe().data?.phone ?? '';
  const finish = useFinishStep();

  function goOn() {
    rememberBinding(true);
    finish();
  }

  return (
    <PhoneVerification
      title={t('verify.screenTitle')}
      right={
        <IconButton
          icon="headset"
          label={t('verify.help')}
          onPress={() => navigation.navigate(Routes.Support)}
        />
      }
      phone={phone}
      leadsTo={route.params?.leadsTo}
      binding={ownBinding}
      onBound={goOn}
      next={<Button label={t('continue')} onPress={goOn} />}
    />
  );
}
