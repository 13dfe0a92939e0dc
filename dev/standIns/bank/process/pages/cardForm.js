import { sumOf } from '../../../../../rules/money.js';
import { sign } from '../../../../../server/platform/signing.js';
import { html } from '../../../../support/html.js';
import { DECLINED_CARD, EMI_PLANS, TEST_CARD } from '../directory.js';
import { hint } from './layout.js';

const NETWORKS = { 4: 'Visa', 5: 'Mastercard' };
const ISSUERS = { 4: 'tamra', 5: 'neelam' };
const DOUBLED = [0, 2, 4, 6, 8, 1, 3, 5, 7, 9];

const digitsOf = text => String(text).replace(/\D/g, '');

const passesLuhn = number =>
  sumOf([...[...number].reverse().entries()], ([place, digit]) =>
    place % 2 ? DOUBLED[digit] : Number(digit),
  ) %
    10 ===
  0;

const tenureField = () =>
  html`<label
    >EMI tenure
    <select name="months">
      ${EMI_PLANS.filter(({ issuer }) => issuer === ISSUERS[4]).map(
        ({ months, yearlyRateBp }) =>
          html`<option>
            ${months} months at ${yearlyRateBp / 100}% a year
          </option>`,
      )}
    </select></label
  >`;

const CVV = html`<label
  >CVV<input
    name="cvv"
    type="password"
    inputmode="numeric"
    pattern="[0-9]{3,4}"
    required
/></label>`;

const newCardFields = saveCard =>
  html`<label
      >Card number<input name="number" inputmode="numeric" required
    /></label>
    <div class="pair">
      <label
        >Expiry<input
          name="expiry"
          placeholder="MM/YY"
          pattern="(0[1-9]|1[0-2])/?[0-9]{2}"
          required
      /></label>
      ${CVV}
    </div>
    <label class="consent"
      ><input name="save" type="checkbox" ${saveCard && 'checked'} />Save this
      card with Potli as a token</label
    >`;

export const cardForm = {
  title: ({ cardToken }) =>
    cardToken ? 'Confirm your saved card' : 'Pay by card',

  render: ({ cardToken, saveCard, method, emiMonths }) =>
    html`<form method="post">
      ${cardToken ? CVV : newCardFields(saveCard)}
      ${method === 'emi' && !emiMonths && tenureField()}
      <button>Pay</button>
      ${hint(`Use ${TEST_CARD}, with any expiry and CVV.`)}
    </form>`,

  decide({ secret }, payment, form) {
    if (payment.cardToken) {
      return { outcome: 'success' };
    }
    const number = digitsOf(form.number);
    if (number.length < 13 || !passesLuhn(number)) {
      return { problem: 'Check the card number.' };
    }
    const card = {
      token: sign(secret, 'card', payment.phone, number),
      network: NETWORKS[number[0]] ?? 'RuPay',
      last4: number.slice(-4),
      issuer: ISSUERS[number[0]] ?? 'panna',
    };
    return {
      outcome: number === digitsOf(DECLINED_CARD) ? 'declined' : 'success',
      source: `${card.network} ••${card.last4}`,
      card: form.save ? card : undefined,
    };
  },
};
