import { useTranslation } from 'react-i18next';
import { useMailCode, verifyMailedCode } from '../../../api/recovery';
import { CodeForm } from '../CodeForm';
import { SignInStep } from '../SignInStep';

export function ByMailScreen({ route }) {
  const { t } = useTranslation('signIn');
  const { recoveryToken } = route.params;
  const mailCode = useMailCode(recoveryToken);
  return (
    <SignInStep
      back
      title={t('recovery.mail.title')}
      intro={t('recovery.mail.message')}
    >
      <CodeForm
        onCode={code => verifyMailedCode(recoveryToken, code)}
        onResend={() => mailCode.mutateAsync()}
      />
    </SignInStep>
  );
}
