import { i18n } from '../i18n';

/** What staff wrote in Hindi, for a shopper who reads it and where they did. */
export const inOwnLanguage = (english, hindi) =>
  (i18n.language === 'hi' && hindi) || english;

/** A subcategory is always named with its parent, since the two may share a name. */
export const placeOf = ({ name, parent }) =>
  parent ? { category: parent, subcategory: name } : { category: name };
