import { formatRupees } from '../../../rules/index.js';
import { DELIVERY_STEPS } from '../../../rules/returns.js';
import { DAY_S, HOUR_S, MINUTE_S } from '../../../rules/time.js';
import { html } from '../../support/html.js';
import { button, listOr, panel } from './parts.js';

const CLOCK_MOVES = {
  '5 minutes': 5 * MINUTE_S,
  '30 minutes': 30 * MINUTE_S,
  '6 hours': 6 * HOUR_S,
  '1 day': DAY_S,
  '11 days': 11 * DAY_S,
};

const BANK_ANSWERS = {
  Approve: { outcome: 'success' },
  'Approve in 20 s': { outcome: 'success', delayS: 20 },
  'Fail once, then approve': { outcome: 'retried' },
  Decline: { outcome: 'declined' },
  'Debit, then fail': { outcome: 'debitedThenFailed' },
  'Stay silent': { outcome: 'silent' },
};

const AFTER_DELIVERY = {
  delivered: ['returnRequested'],
  returnRequested: ['returned', 'refunded'],
  returned: ['refunded'],
};

const IST = new Intl.DateTimeFormat('en-IN', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Asia/Kolkata',
});

const inWords = name =>
  name.replace(/[A-Z]/g, capital => ` ${capital.toLowerCase()}`);

function nextStatuses(status) {
  const step = DELIVERY_STEPS.indexOf(status);
  return (
    AFTER_DELIVERY[status] ??
    (step < 0 ? [] : [...DELIVERY_STEPS.slice(step + 1), 'cancelled'])
  );
}

const message = ({
  phone,
  to = phone,
  subject,
  title = subject,
  text,
  at,
}) => html`
  <small>${to} · ${IST.format(new Date(at))}</small>
  ${title && html`<b>${title}</b>`}
  <pre>${text}</pre>
`;

const order = ({ id, number, status, totalP, name }) => html`
  <b>${number} · ${inWords(status)}</b>
  <small>${name} · ${formatRupees(totalP)}</small>
  ${nextStatuses(status).map(next =>
    button(
      inWords(next),
      `/orders/${id}/advance`,
      { status: next },
      `${number} is now: ${inWords(next)}`,
    ),
  )}
`;

const payment = ({ id, title, method, stage, bankP }) => html`
  <b>${title} · ${formatRupees(bankP)}</b>
  <small>${method} · ${inWords(stage)}</small>
  ${Object.entries(BANK_ANSWERS).map(([label, answer]) =>
    button(label, '/bank/answer', { paymentId: id, ...answer }),
  )}
`;

const clock = now => html`
  <p>
    It is <b>${IST.format(now)}</b> for the server and the bank. Move on by:
  </p>
  ${Object.entries(CLOCK_MOVES).map(([label, advanceS]) =>
    button(label, '/clock', { advanceS }, `The clock moved on by ${label}.`),
  )}
`;

/** The part of the page that changes, which the browser fetches again every few seconds. */
export const livePanels = ({ sms, mail, push, orders, payments, now }) =>
  html`${[
    panel('SMS', listOr('Sign-in codes arrive here.', sms, message)),
    panel(
      'Mail',
      listOr(
        'Mail arrives here once a shopper has given an e-mail address.',
        mail,
        message,
      ),
    ),
    panel(
      'Push',
      listOr(
        'Notifications about orders and payments arrive here.',
        push,
        message,
      ),
    ),
    panel(
      'Orders',
      listOr(
        'Place an order in the app, then move it along here.',
        orders,
        order,
      ),
    ),
    panel(
      'Waiting for the bank',
      listOr('No payment is waiting for the bank’s answer.', payments, payment),
    ),
    panel('Clock', clock(now)),
  ]}`;
