import { html, sendPage } from '../../../../support/html.js';
import { BANKS, TEST_PASSWORD } from '../directory.js';
import { cardForm } from './cardForm.js';
import { hint, page, pinPad } from './layout.js';

const upiForm = {
  title: () => 'Enter UPI PIN',
  render: pinPad,
  decide({ accounts }, { accountRef }, { pin }) {
    const code = accounts.refusePin(accountRef, pin);
    return code ? { outcome: 'declined', code } : { outcome: 'success' };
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
      : { problem: 'That password is wrong.' },
};

const FORMS = {
  upi: upiForm,
  card: cardForm,
  emi: cardForm,
  netbanking: netBankingForm,
};

export function paymentPages(app, bank) {
  const { accounts, payments } = bank;

  function render(payment, problem) {
    const form = FORMS[payment.method];
    const account = accounts.get(payment.accountRef);
    const heading = {
      bankName:
        BANKS.find(({ id }) => id === payment.bankId)?.name ?? account.bankName,
      account: payment.method === 'upi' && account.maskedAccount,
      payee: payment.payee ? accounts.resolve(payment.payee)?.name : 'Potli',
      amountP: payment.amountP,
      title: form.title(payment),
      problem,
    };
    return page(heading, form.render(payment));
  }

  app.route({
    method: ['GET', 'POST'],
    url: '/pay/:paymentId/:pageKey',
    async handler({ params, body }, reply) {
      const payment = payments.books.get(params.paymentId);
      if (payment?.pageKey !== params.pageKey) {
        return reply.callNotFound();
      }
      if (payment.state === 'waiting') {
        const { problem, ...decision } = body
          ? FORMS[payment.method].decide(bank, payment, body)
          : {};
        if (!decision.outcome) {
          return sendPage(reply, render(payment, problem));
        }
        const twist =
          decision.outcome === 'success' && bank.behaviour.now.afterApproval;
        await payments.answer({
          paymentId: payment.paymentId,
          ...decision,
          ...twist,
        });
      }
      return reply.redirect(payment.returnUrl, 303);
    },
  });
}
