import { formatRupees } from '@potli/rules';
import { paymentTitle } from '@potli/rules/paymentTitles.js';
import { knownResponseCode } from '@potli/rules/responseCodes.js';
import { UPI_APPS } from '@potli/rules/upiApps.js';
import { i18n } from '../i18n';
import { formatDay, formatShortDate, formatTime } from './dates';

export const responseMessage = code =>
  i18n.t(`payment:codes.${knownResponseCode(code)}`);

const ABOUT_THE_PIN = ['ZM', 'Z6', 'AM'];

/** The other codes' words speak of a payment, and a balance check or a new PIN is none. */
export const accountActionRefusal = code =>
  ABOUT_THE_PIN.includes(code)
    ? responseMessage(code)
    : i18n.t('bankAccounts:declined');

export const accountLabel = ({ bankName, maskedAccount }) =>
  `${bankName} ${maskedAccount}`;

export const accountKind = ({ accountType }) =>
  i18n.t([`bankAccounts:kinds.${accountType}`, 'bankAccounts:kinds.other']);

export const cardLabel = ({ network, last4 }) => `${network} ••${last4}`;

/** Undefined for a QR code, which any app may scan. */
export const upiAppName = id => UPI_APPS[id]?.name;

const roughly = amountP =>
  formatRupees(Math.ceil(amountP / 100) * 100).split('.')[0];

/** An EMI plan's figures for showing. The issuer works out the real ones, so they are rounded up to the rupee. */
export const emiFacts = plan => ({
  months: plan.months,
  rate: plan.yearlyRateBp / 100,
  monthly: roughly(plan.monthlyP),
  interest: roughly(plan.interestP),
});

/** What the bank, and not the wallet, pays or gets back. */
export const bankPartP = ({ amountP, walletP }) => amountP - walletP;

/** What the bank would not take back of a payment's refunds, which waits for the shopper to say where it goes. */
export const refusedP = ({ refunds = [] }) =>
  refunds
    .filter(({ refusedAt }) => refusedAt)
    .reduce((sumP, refund) => sumP + bankPartP(refund), 0);

/** What was paid for, in the user's language. */
export const titleOf = payment =>
  paymentTitle(payment, {
    language: i18n.language,
    t: (purpose, values) => i18n.t(`payment:titles.${purpose}`, values),
  });

export function formatWhen(time, { withTime = true } = {}) {
  const day = formatDay(time, formatShortDate);
  return withTime ? `${day}, ${formatTime(time)}` : day;
}

export const codeRefusalMessage = ({ code }) =>
  i18n.t([`scan:refusals.${code}`, `scan:errors.${code}`]);
