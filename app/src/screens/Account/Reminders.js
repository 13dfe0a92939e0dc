import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe, useResendConfirmation } from '../../api/account';
import { useConsent } from '../../api/legal';
import { Notice } from '../../components';
import * as Routes from '../../constants/routes.js';
import { showToast } from '../../utils/alerts';

function UnconfirmedEmail({ email }) {
  const { t } = useTranslation('account');
  const resend = useResendConfirmation();
  const onSuccess = ({ isEmailConfirmed }) =>
    isEmailConfirmed || showToast(t('confirmEmail.sent'));
  return (
    <Notice
      icon="email-alert-outline"
      title={t('confirmEmail.title')}
      message={t('confirmEmail.message', { email })}
      action={{
        label: t('confirmEmail.resend'),
        disabled: resend.isPending,
        onPress: () => resend.mutate(undefined, { onSuccess }),
      }}
    />
  );
}

/** What the account is waiting for its user to do. */
export function Reminders() {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  const { email, isEmailConfirmed } = useMe().data ?? {};
  const isConsentNeeded = useConsent().data?.isNeeded;
  return (
    <>
      {Boolean(email) && isEmailConfirmed === false && (
        <UnconfirmedEmail email={email} />
      )}
      {isConsentNeeded && (
        <Notice
          icon="file-document-alert-outline"
          title={t('consent.needed')}
          action={{
            label: t('consent.read'),
            onPress: () => navigation.navigate(Routes.YourData),
          }}
        />
      )}
    </>
  );
}
