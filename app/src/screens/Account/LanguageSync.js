import { useEffect } from 'react';
import { useMe, useUpdateMe } from '../../api/account';
import { useIsOnline } from '../../hooks/useIsOnline';
import { takeAccountLanguage, useLanguageChoice } from '../../stores/language';
import { useIsRestored } from '../../stores/savedStore';

/** The server words notifications and mail, so it is told of a choice made here. Otherwise the phone follows the account. */
export function LanguageSync() {
  const { language, agreed } = useLanguageChoice();
  const isRestored = useIsRestored(useLanguageChoice);
  const accountLanguage = useMe().data?.language;
  const { mutate: updateMe } = useUpdateMe();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isRestored || !accountLanguage) {
      return;
    }
    if ([null, agreed, accountLanguage].includes(language)) {
      takeAccountLanguage(accountLanguage);
    } else if (isOnline) {
      updateMe({ language });
    }
  }, [isRestored, language, agreed, accountLanguage, isOnline, updateMe]);

  return null;
}
