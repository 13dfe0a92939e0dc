import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../utils/alerts';

/** Asks before a screen with unsaved typing is left. Call the function that it gives once the typing is saved. */
export function useLeaveGuard(hasUnsaved) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    const question = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructive: true,
    };
    if (mayLeave.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    mayLeave.current = true;
  };
}
