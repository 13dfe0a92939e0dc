import { translateRouteName } from '@potli/rules/flights.js';
import { knownResponseCode } from '@potli/rules/responseCodes.js';
import { i18n } from '../i18n';
import { formatDay, formatShortDate, formatTime } from './dates';

export const responseMessage = code =>
  i18n.t(`payment:codes.${knownResponseCode(code)}`);

export const accountLabel = ({ bankName, maskedAccount }) =>
  `${bankName} ${maskedAccount}`;

export const accountKind = ({ accountType }) =>
  i18n.t([`bankAccounts:kinds.${accountType}`, 'bankAccounts:kinds.other']);

export const cardLabel = ({ network, last4 }) => `${network} ••${last4}`;

/** What the bank, and not the wallet, pays or gets back. */
export const bankPartP = ({ amountP, walletP }) => amountP - walletP;

/** The server's title, in the user's language where it is not a name. */
export const titleOf = ({ purpose, title }) =>
  i18n.t([`payment:titles.${purpose}`, 'payment:titles.other'], {
    title:
      purpose === 'flight' ? translateRouteName(title, i18n.language) : title,
    number: title?.split(' ').pop(),
  });

export function formatWhen(time, { withTime = true } = {}) {
  const day = formatDay(time, formatShortDate);
  return withTime ? `${day}, ${formatTime(time)}` : day;
}

export const codeRefusalMessage = ({ code }) =>
  i18n.t([`scan:refusals.${code}`, `scan:errors.${code}`]);
