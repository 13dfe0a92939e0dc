import { routeName } from '@potli/rules/flights.js';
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

const SUBJECTS = {
  addMoney: () => i18n.t('payment:titles.addMoney'),
  membership: () => i18n.t('payment:titles.membership'),
  order: ({ number }) => number && i18n.t('payment:titles.order', { number }),
  flight: route => route.from && routeName(route, i18n.language),
};

/** What was paid for, in the user's language. Where that is a name, it is the server's title. */
export const titleOf = ({ purpose, subject, title }) =>
  SUBJECTS[purpose]?.(subject ?? {}) ?? title;

export function formatWhen(time, { withTime = true } = {}) {
  const day = formatDay(time, formatShortDate);
  return withTime ? `${day}, ${formatTime(time)}` : day;
}

export const codeRefusalMessage = ({ code }) =>
  i18n.t([`scan:refusals.${code}`, `scan:errors.${code}`]);
