import { useEffect } from 'react';
import { useMe, useUpdateMe } from '../../api/account';
import { useIsOnline } from '../../hooks/useIsOnline';
import { chooseLanguage, useLanguageChoice } from '../../stores/language';
import { useIsRestored } from '../../stores/savedStore';

/** The server words notifications and mail, so it is told this phone's language. A new phone takes the account's. */
export function LanguageSync() {
  const { language } = useLanguageChoice();
  const isRestored = useIsRestored(useLanguageChoice);
  const accountLanguage = useMe().data?.language;
  const { mutate: updateMe } = useUpdateMe();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isRestored || !accountLanguage || language === accountLanguage) {
      return;
    }
    if (!language) {
      chooseLanguage(accountLanguage);
    } else if (isOnline) {
      updateMe({ language });
    }
  }, [isRestored, language, accountLanguage, isOnline, updateMe]);

  return null;
}
