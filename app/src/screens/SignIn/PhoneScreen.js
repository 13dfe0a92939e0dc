import { parseMobile } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { requestCode } from '../../api/account';
import { Button, FormField, Hint } from '../../components';
import { LegalLinks } from '../../components/LegalLinks';
import * as Routes from '../../constants/routes.js';
import { useParsedForm } from '../../hooks/useParsedForm';
import { PasskeyLink } from './PasskeyLink';
import { SignInStep } from './SignInStep';

export function PhoneScreen({ navigation }) {
  const { t } = useTranslation('signIn');
  const form = useParsedForm({ phone: parseMobile }, { phone: '' });

  const send = form.submit(async ({ phone }) => {
    await requestCode(phone);
    navigation.navigate(Routes.SignInCode, { phone });
  });

  return (
    <SignInStep title={t('phone.title')} intro={t('phone.message')}>
      <FormField
        form={form}
        name="phone"
        label={t('phone.label')}
        hint={t('phone.hint')}
        icon="cellphone"
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        autoFocus
        onSubmitEditing={send}
      />
      <Button
        needsNetwork
        label={t('phone.send')}
        loading={form.formState.isSubmitting}
        onPress={send}
      />
      <PasskeyLink
        withPhone={signIn => form.submit(({ phone }) => signIn(phone))()}
      />
      <LegalLinks>
        <Hint>{t('legal:consent.bySigningIn')}</Hint>
      </LegalLinks>
    </SignInStep>
  );
}
