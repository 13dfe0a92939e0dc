import 'intl-pluralrules';
import { formatRupees } from '@potli/rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as en from './en';

/** Each language by its own name for itself. */
export const LANGUAGES = { en: 'English', hi: 'हिन्दी' };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { ...en } },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.on('languageChanging', language => {
  if (language === 'hi' && !i18n.hasResourceBundle('hi', 'common')) {
    for (const [namespace, strings] of Object.entries(require('./hi'))) {
      i18n.addResourceBundle('hi', namespace, strings);
    }
  }
});
i18n.services.formatter.add('rupees', formatRupees);
i18n.services.formatter.add('priceLimit', paise =>
  formatRupees(paise).replace('.00', ''),
);
i18n.services.formatter.add('minutes', seconds => Math.ceil(seconds / 60));

/** Words a server's or a rule's error by its code, with its details as the values. */
export const errorMessage = error =>
  i18n.t(`errors.${error.code}`, {
    ns: ['common', ...Object.keys(en)],
    replace: { ...error, message: error.message },
    defaultValue:
      error.code && error.message
        ? '{{message}}'
        : i18n.t('common:unexpectedError'),
  });
