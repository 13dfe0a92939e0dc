import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { requestCode, verifyCode } from '../../api/account';
import { Hint, LinkButton, Row, Text } from '../../components';
import * as Routes from '../../constants/routes.js';
import { formatPhone } from '../../utils/phone';
import { CodeForm } from './CodeForm';
import { PasskeyLink } from './PasskeyLink';
import { SignInStep } from './SignInStep';

export function CodeScreen({ navigation, route }) {
  const { phone } = route.params;
  const { t } = useTranslation('signIn');

  function askForProof(error) {
    if (error.code !== 'accountDormant') {
      throw error;
    }
    const { recoveryToken, proofs } = error;
    navigation.replace(Routes.Recovery, { phone, recoveryToken, proofs });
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
      <CodeForm
        onCode={code => verifyCode(phone, code).catch(askForProof)}
        onResend={() => requestCode(phone)}
      />
      <PasskeyLink withPhone={signIn => signIn(phone)} />
      <Hint>{t('code.warning')}</Hint>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  sentTo: { justifyContent: 'center' },
});
