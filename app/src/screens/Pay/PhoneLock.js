import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { lockAfterAbsence, useLock } from '../../stores/lock';

export function LockKeeper() {
  useEffect(() => lockAfterAbsence(), []);
  return null;
}

export function NoLockAdvice() {
  const { t } = useTranslation('pay');
  return (
    useLock(({ hasNoLock }) => hasNoLock) && (
      <Notice
        icon="lock-open-alert-outline"
        title={t('lock.none.title')}
        message={t('lock.none.message')}
      />
    )
  );
}
