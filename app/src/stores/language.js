import { i18n } from '../i18n';
import { createSavedStore } from './savedStore';

/** `language` is null until someone chooses one on this phone. */
export const useLanguageChoice = createSavedStore('language', () => ({
  language: null,
}));

useLanguageChoice.subscribe(
  ({ language }) => language && i18n.changeLanguage(language),
);

export const chooseLanguage = language =>
  useLanguageChoice.setState({ language });
