import { readFileSync } from 'node:fs';
import { rupees } from '../../../rules/money.js';
import { html } from '../../support/html.js';
import { button, panel } from './parts.js';

const [STYLE, SCRIPT] = ['style.css', 'script.js'].map(name =>
  html([readFileSync(new URL(name, import.meta.url), 'utf8')]),
);

const MISBEHAVIOURS = {
  'Behave well': {},
  'Decline payments': { afterApproval: { outcome: 'declined' } },
  'Pending, then success': {
    afterApproval: { outcome: 'success', delayS: 20 },
  },
  'Pending, then fail and reverse': {
    afterApproval: { outcome: 'debitedThenFailed', delayS: 20 },
  },
  'Succeed after the time-out': {
    afterApproval: { outcome: 'success', delayS: 420 },
  },
  'Never answer': { afterApproval: { outcome: 'silent' } },
  'Lose half the requests': { lostRequests: 0.5 },
  'Lose half the replies': { lostReplies: 0.5 },
  'Reply slowly': { slowReplies: 1 },
  'Lose callbacks': { lostCallbacks: 1 },
  'Repeat callbacks': { repeatedCallbacks: 1 },
  'Call back late': { lateCallbacks: 1 },
  'Refuse refunds': { refusedRefunds: 1 },
  'Reverse slowly': {
    slowReversals: 1,
    afterApproval: { outcome: 'debitedThenFailed' },
  },
  'Daily limit of ₹1,000': { dailyLimitP: rupees(1000) },
};

const PARTNERS = {
  recharge: 'Operators',
  billers: 'Billers',
  airline: 'Airlines',
};
const PARTNER_MISBEHAVIOURS = {
  behave: {},
  refuse: { fails: true },
  'take 20 seconds': { pendingS: 20 },
  'stay silent': { silent: true },
  'charge ₹100 more': { priceRiseP: rupees(100) },
};

const SHOPPERS = {
  'New shopper': {},
  'With ₹2,000 in the wallet': { walletP: rupees(2000) },
  'A member': { member: true },
};

const COUPONS = {
  'TEN: 10% off': { code: 'TEN', percent: 10 },
  'ONCE: ₹100 off, one use': { code: 'ONCE', amountP: rupees(100), uses: 1 },
};

const coupons = Object.entries(COUPONS).map(([label, terms]) =>
  button(label, '/coupons', terms, 'Every cart now offers {code}.'),
);

const bank = html`<p>Each choice replaces the one before.</p>
  ${Object.entries(MISBEHAVIOURS).map(([label, wishes]) =>
    button(label, '/bank/behaviour', wishes, `The bank is set to: ${label}`),
  )}`;

const partners = Object.entries(PARTNERS).flatMap(([name, title]) =>
  Object.entries(PARTNER_MISBEHAVIOURS).map(([act, wishes]) =>
    button(`${title} ${act}`, `/${name}/behaviour`, wishes),
  ),
);

const shoppers = urls =>
  html`<p>Each comes with an address and a linked bank account.</p>
    ${Object.entries(SHOPPERS).map(([label, wishes]) =>
      button(label, '/shoppers', wishes, 'Sign in as {name} with {phone}.'),
    )}
    <form action="${urls.bank}/statement" target="statement">
      <label
        >Mobile number <input name="phone" required pattern="[0-9]{10}"
      /></label>
      <button>Bank statement</button>
    </form>`;

const detail = ({ label, value }) =>
  html`<dt>${label}</dt>
    <dd>${value}</dd>`;

const staffLogin = ({ role, email, password }) => [
  detail({ label: `Console ${role}`, value: email }),
  detail({ label: 'Password', value: password }),
];

export const frontPage = ({ urls, hints, staff, live }) =>
  html`<!DOCTYPE html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>Potli controls</title>
      <style>
        ${STYLE}
      </style>
      <header>
        <h1>Potli controls</h1>
        <nav>
          <a href="${urls.api}/app/">App</a>
          <a href="${urls.api}/console/">Staff console</a>
          <a href="${urls.api}/docs">API</a>
          <a href="${urls.bank}">Bank</a>
        </nav>
      </header>
      <main>
        <div id="live">${live}</div>
        ${panel('The bank’s behaviour', bank)}
        ${panel('Recharge, bills and flights', partners)}
        ${panel('Shoppers', shoppers(urls))} ${panel('Coupons', coupons)}
        ${panel('Details to try', html`<dl>${hints.map(detail)}${staff.flatMap(staffLogin)}</dl>`)}
        <output></output>
      </main>
      <script type="module">
        ${SCRIPT};
      </script>
    </html>`;
