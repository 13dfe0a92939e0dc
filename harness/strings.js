import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { createInstance } from 'i18next';
import { formatRupees } from '../rules/index.js';

/** The app's strings in one language, by namespace. */
export function stringsOf(language) {
  const folder = new URL(`../app/src/i18n/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder)
      .filter(file => file.endsWith('.json'))
      .map(file => [
        basename(file, '.json'),
        JSON.parse(readFileSync(new URL(file, folder))),
      ]),
  );
}

/** `t('namespace:key', values)`, as the app would word it. */
export function translator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: stringsOf(language) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter.add('rupees', formatRupees);
  return i18n.t;
}
