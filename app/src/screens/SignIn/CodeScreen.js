import { parseSignInCode } from '@potli/rules';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVerifyCode } from '../../api/account';
import {
  Button,
  CODE_LENGTH,
  CodeBoxes,
  Hint,
  LinkButton,
  Row,
  Text,
} from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';
import { formatPhone } from '../../utils/phone';
import { PasskeyLink } from './PasskeyLink';
import { ResendCode } from './ResendCode';
import { SignInStep } from './SignInStep';

export function CodeScreen({ navigation, route }) {
  const { phone } = route.params;
  const { t } = useTranslation('signIn');
  const form = useParsedForm({ code: parseSignInCode }, { code: '' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'code',
  });
  const verifyCode = useVerifyCode();
  const verify = form.submit(({ code }) =>
    verifyCode.mutateAsync({ phone, code }),
  );

  function type(code) {
    field.onChange(code);
    if (code.length === CODE_LENGTH && code !== field.value) {
      verify();
    }
  }

  const sentTo = (
    <Row wrap style={styles.sentTo}>
      <Text color="quiet">
        {t('code.sentTo')} <Text variant="label">{formatPhone(phone)}</Text>
      </Text>
      <LinkButton
        inline
        label={t('common:change')}
        spokenLabel={t('code.changeNumber')}
        onPress={navigation.goBack}
      />
    </Row>
  );

  return (
    <SignInStep back title={t('code.title')} intro={sentTo}>
      <CodeBoxes
        ref={field.ref}
        label={t('code.label')}
        value={field.value}
        onChangeText={type}
        onSubmitEditing={verify}
        error={fieldState.error?.message}
        autoFocus
      />
      <ResendCode phone={phone} onResent={form.reset} />
      <Button
        needsNetwork
        label={t('code.verify')}
        loading={form.formState.isSubmitting}
        onPress={verify}
      />
      <PasskeyLink withPhone={signIn => signIn(phone)} />
      <Hint>{t('code.warning')}</Hint>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  sentTo: { justifyContent: 'center' },
});
