import { useTranslation } from 'react-i18next';
import { usePasskeySignIn } from '../../api/passkeys';
import { LinkButton } from '../../components';
import { supportsPasskeys } from '../../device/passkeys';
import { useIsOnline } from '../../hooks/useIsOnline';
import { showError } from '../../utils/alerts';

/** `withPhone(signIn)` calls `signIn(phone)` once there is a valid number. */
export function PasskeyLink({ withPhone }) {
  const { t } = useTranslation('signIn');
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = usePasskeySignIn();
  if (!supportsPasskeys()) {
    return null;
  }
  return (
    <LinkButton
      icon="fingerprint"
      label={t('usePasskey')}
      disabled={isPending || !isOnline}
      onPress={() => withPhone(phone => mutateAsync(phone).catch(showError))}
    />
  );
}
