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

export const titleOf = ({ purpose, title }) =>
  purpose === 'addMoney' ? i18n.t('payment:wallet') : title;

export function formatWhen(time, { withTime = true } = {}) {
  const day = formatDay(time, formatShortDate);
  return withTime ? `${day}, ${formatTime(time)}` : day;
}
