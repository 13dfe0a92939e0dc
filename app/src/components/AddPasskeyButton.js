import { useTranslation } from 'react-i18next';
import { useAddPasskey } from '../api/passkeys';
import { supportsPasskeys } from '../device/passkeys';
import { showToast } from '../utils/alerts';
import { Button } from './Button';

export function AddPasskeyButton({ onAdded }) {
  const { t } = useTranslation('passkeys');
  const addPasskey = useAddPasskey();

  function onSuccess(passkey) {
    if (passkey) {
      showToast(t('added'));
      onAdded?.();
    }
  }

  return (
    <Button
      needsNetwork
      icon="fingerprint"
      label={t('add')}
      loading={addPasskey.isPending}
      disabled={!supportsPasskeys()}
      reason={t('unsupported')}
      onPress={() => addPasskey.mutate(undefined, { onSuccess })}
    />
  );
}
