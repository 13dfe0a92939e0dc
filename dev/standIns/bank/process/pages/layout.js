import { readFileSync } from 'node:fs';
import { formatRupees } from '../../../../../rules/index.js';
import { html } from '../../../../support/html.js';
import {
  DECLINED_CARD,
  TEST_CARD,
  TEST_PASSWORD,
  TEST_PIN,
} from '../directory.js';

const ownFile = name =>
  html([readFileSync(new URL(name, import.meta.url), 'utf8')]);
const STYLE = ownFile('style.css');
const PAD_SCRIPT = ownFile('pad.js');

export const page = (
  { bankName, account, payee, amountP, title, problem },
  content,
) =>
  html`<!DOCTYPE html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${bankName}</title>
      <style>
        ${STYLE}
      </style>
      <header>
        <div><b>${bankName}</b><span>${account}</span></div>
        ${
          amountP &&
          html`<div>
            <span>To ${payee}</span><b>${formatRupees(amountP)}</b>
          </div>`
        }
      </header>
      <main>
        <h1>${title}</h1>
        ${problem && html`<p role="alert">${problem}</p>`} ${content}
      </main>
    </html>`;

export const hint = text => html`<p class="hint">Stand-in bank. ${text}</p>`;

const key = digit =>
  html`<button type="button" data-key="${digit}">${digit}</button>`;

export const pinPad = () =>
  html`<form method="post">
      <input
        class="pin"
        name="pin"
        aria-label="UPI PIN"
        type="password"
        inputmode="none"
        autocomplete="off"
        pattern="[0-9]{4,6}"
        maxlength="6"
        required
      />
      ${hint(`The PIN is ${TEST_PIN} until you set another.`)}
      <div class="pad">
        ${[...'123456789'].map(key)}
        <button type="button" data-key="" aria-label="Delete">⌫</button>
        ${key('0')}
        <button>Submit</button>
      </div>
    </form>
    <script>
      ${PAD_SCRIPT};
    </script>`;

export const frontPage = () =>
  page(
    { bankName: 'Tamra Bank', title: 'A stand-in bank' },
    html`<ul>
      <li>
        Every mobile number has an account at Tamra Bank (PIN ${TEST_PIN}) and
        one at Neelam Bank (no PIN yet).
      </li>
      <li>
        Any UPI ID at a usual handle can be paid, such as rohan.k@tamra.
        nobody@tamra and mobile numbers ending in 99 cannot.
      </li>
      <li>Card ${TEST_CARD} is accepted, and ${DECLINED_CARD} is declined.</li>
      <li>
        To pay a upi:// link as another UPI app would, open
        /upi-app?link=&lt;the link, URL-encoded&gt;.
      </li>
      <li>The net banking password is ${TEST_PASSWORD}.</li>
    </ul>`,
  );
