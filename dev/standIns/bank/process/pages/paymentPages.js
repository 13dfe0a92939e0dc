import { UPI_APPS } from '../../../../../rules/upiApps.js';
import { html, sendPage } from '../../../../support/html.js';
import { BANKS, TEST_PASSWORD } from '../directory.js';
import {
  orderIdOf,
  pagePathOf,
  withLink,
  withOrderId,
} from '../gateway/orders.js';
import { known } from '../parts.js';
import { cardForm } from './cardForm.js';
import { hint, page, pinPad } from './layout.js';

// A form's `decide` gives an answer, or a `problem`. With a `code`, that counts as a failed attempt.

const upiForm = {
  title: () => 'Enter UPI PIN',
  render: pinPad,
  decide({ accounts }, { accountRef }, { pin }) {
    const code = accounts.refusePin(accountRef, pin);
    return code
      ? { problem: 'That PIN was refused. Try again.', code }
      : { outcome: 'success' };
  },
};

const netBankingForm = {
  title: () => 'Sign in to net banking',
  render: ({ bankId, phone }) =>
    html`<form method="post">
      ${
        !bankId &&
        html`<label
          >Bank<select name="bank">
            ${BANKS.map(({ name }) => html`<option>${name}</option>`)}
          </select></label
        >`
      }
      <label
        >Customer ID<input name="customer" value="${phone}" required
      /></label>
      <label>Password<input name="password" type="password" required /></label>
      <button>Pay</button>
      ${hint(`The password is ${TEST_PASSWORD}.`)}
    </form>`,
  decide: (_bank, _payment, { password, bank }) =>
    password === TEST_PASSWORD
      ? { outcome: 'success', source: bank }
      : { problem: 'That password is wrong.', code: 'U30' },
};

const FORMS = {
  upi: upiForm,
  card: cardForm,
  emi: cardForm,
  netbanking: netBankingForm,
};

const returnByPost = order =>
  page(
    { bankName: BANKS[0].name, title: 'Returning to the shop' },
    html`<form method="post" action="${order.returnUrl}">
        <input type="hidden" name="order_id" value="${orderIdOf(order)}" />
      </form>
      <script>
        document.forms[0].submit();
      </script>`,
  );

// In the browser this page is a frame over the app, which closes it.
const BACK_TO_POTLI = html`${hint('Go back to Potli.')}
  <script>
    parent.postMessage('upiAppDone', '*');
  </script>`;

export function paymentPages(app, bank) {
  const { accounts, books, payments } = bank;

  /** Takes what the payer sent, and gives the form to show next, or null once they have finished. */
  async function visit(order, form, bankName) {
    if (order.state !== 'waiting') {
      return null;
    }
    const { title, render, decide } = FORMS[order.method];
    const { problem, ...decision } = form ? decide(bank, order, form) : {};
    if (decision.outcome) {
      const twist =
        decision.outcome === 'success' && bank.behaviour.now.afterApproval;
      await payments.answer({
        paymentId: order.paymentId,
        ...decision,
        ...twist,
      });
      return null;
    }
    if (decision.code) {
      await payments.failAttempt(order, decision.code);
    }
    const account =
      order.method === 'upi' && accounts.get(order.accountRef).maskedAccount;
    const heading = {
      bankName,
      account,
      payee: 'Potli',
      amountP: order.amountP,
      title: title(order),
      problem,
    };
    return page(heading, render(order));
  }

  const withKey = (order, key) =>
    known(order && order.pageKey === key && order, 'order');

  app.post('/checkout', ({ body }, reply) =>
    reply.redirect(
      pagePathOf(withKey(withOrderId(bank, body.order_id), body.key)),
      303,
    ),
  );

  app.route({
    method: ['GET', 'POST'],
    url: '/pay/:paymentId/:pageKey',
    async handler({ params, body }, reply) {
      const order = withKey(books.get(params.paymentId), params.pageKey);
      const { name } = BANKS.find(({ id }) => id === order.bankId) ?? BANKS[0];
      return sendPage(
        reply,
        (await visit(order, body, name)) ?? returnByPost(order),
      );
    },
  });

  // Another UPI app, opened with a link or by scanning its QR code. It tells Potli nothing.
  app.route({
    method: ['GET', 'POST'],
    url: '/upi-app',
    async handler({ query, body }, reply) {
      const order = known(withLink(bank, query.link), 'order');
      const bankName = `Stand-in for ${UPI_APPS[query.app]?.name ?? 'a UPI app'}`;
      const form = await visit(order, body, bankName);
      const title =
        books.get(order.paymentId).state === 'success'
          ? 'Paid to Potli'
          : 'Not confirmed';
      return sendPage(reply, form ?? page({ bankName, title }, BACK_TO_POTLI));
    },
  });
}
