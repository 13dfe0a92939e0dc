import { readFileSync } from 'node:fs';
import i18next from 'i18next';
import { formatRupees } from '../../rules/index.js';
import { remembering } from './remembering.js';

export const LANGUAGES = ['en', 'hi'];

// No stored text holds a NUL, so it can stand for a brace that a user typed while blanks are filled.
const TYPED_BRACE = '\0';

export const readWording = ({ wording }, language) =>
  wording ? JSON.parse(readFileSync(new URL(`${language}.json`, wording))) : {};

export const noticeCodesOf = module =>
  Object.keys(readWording(module, 'en').notices ?? {});

/**
 * Gives `wordingIn(language)`, which gives `t(key, values)` over every module's wording.
 * `{{amountP, rupees}}` shows paise as rupees, `{{dueDate, day}}` a day and month, `count` picks a
 * plural, and English fills any gap.
 */
export function createWording(modules) {
  const i18n = i18next.createInstance();
  i18n.init({
    resources: {},
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escape: value => value.replaceAll('{', TYPED_BRACE) },
    parseMissingKeyHandler(key) {
      throw new Error(`No module words "${key}".`);
    },
  });
  i18n.services.formatter.add('rupees', paise => formatRupees(paise));
  i18n.services.formatter.add('day', (day, language) =>
    new Date(day).toLocaleDateString(`${language}-IN`, {
      timeZone: 'Asia/Kolkata',
      day: 'numeric',
      month: 'long',
    }),
  );
  for (const language of LANGUAGES) {
    for (const module of modules) {
      i18n.addResourceBundle(
        language,
        'translation',
        readWording(module, language),
        true,
      );
    }
  }
  return remembering(lng => {
    const fill = (key, values = {}) =>
      i18n
        .t(key, { lng, count: values.count, replace: values })
        .replaceAll(TYPED_BRACE, '{');
    const withoutBlanks = remembering(fill);
    return (key, values) => (values ? fill(key, values) : withoutBlanks(key));
  });
}
