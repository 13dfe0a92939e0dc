import { i18n } from '../i18n';
import { createSavedStore } from './savedStore';
import { onSignOut } from './signOut';

/**
 * `language` is null until someone chooses one on this phone. `agreed` is the last that the phone
 * and the account both had, which shows which of the two has changed since.
 */
export const useLanguageChoice = createSavedStore('language', () => ({
  language: null,
  agreed: null,
}));

useLanguageChoice.subscribe(
  ({ language }) =>
    language && language !== i18n.language && i18n.changeLanguage(language),
);

onSignOut(() => useLanguageChoice.setState({ agreed: null }));

export const chooseLanguage = language =>
  useLanguageChoice.setState({ language });

export const takeAccountLanguage = language =>
  useLanguageChoice.setState({ language, agreed: language });

let isChosenForSignIn = false;

export function chooseLanguageToSignIn(language) {
  isChosenForSignIn = true;
  chooseLanguage(language);
}

/** The phone's language may be its last user's, so the account's wins, unless that is only the default. */
export function settleLanguageFor({ name, language }) {
  const keepsPhones = language === 'en' && (isChosenForSignIn || name === '');
  isChosenForSignIn = false;
  if (!keepsPhones) {
    takeAccountLanguage(language);
  }
}
