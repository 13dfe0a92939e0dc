import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, LinkButton } from '../../components';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { showToast } from '../../utils/alerts';
import { formatDuration } from '../../utils/dates';

const WAIT_MS = 30_000;

const afterTheWait = () => Date.now() + WAIT_MS;

export function ResendCode({ resend, onResent }) {
  const { t } = useTranslation('signIn');
  const [allowedAt, setAllowedAt] = useState(afterTheWait);
  const secondsLeft = useSecondsUntil(allowedAt);
  const requestCode = useMutation({ mutationFn: resend });

  function onSuccess() {
    setAllowedAt(afterTheWait());
    showToast(t('code.resent'));
    onResent();
  }

  if (secondsLeft > 0) {
    return (
      <Hint icon="clock-outline">
        {t('code.resendIn', { time: formatDuration(secondsLeft) })}
      </Hint>
    );
  }
  return (
    <LinkButton
      inline
      label={t('code.resend')}
      disabled={requestCode.isPending}
      onPress={() => requestCode.mutate(undefined, { onSuccess })}
    />
  );
}
