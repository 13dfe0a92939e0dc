import { html, sendPage } from '../../../../support/html.js';
import { hint, page, pinPad } from './layout.js';

const pinField = (name, label) =>
  html`<label
    >${label}<input
      name="${name}"
      type="password"
      inputmode="numeric"
      pattern="[0-9]{4}|[0-9]{6}"
      required
  /></label>`;

const FORMS = {
  balance: {
    title: 'Enter UPI PIN',
    render: pinPad,
    decide({ accounts, payments }, accountRef, { pin }) {
      const code = accounts.refusePin(accountRef, pin);
      return code
        ? { status: 'failed', code }
        : {
            status: 'success',
            balanceP: payments.books.passbook(accountRef).balanceP,
          };
    },
  },
  setPin: {
    title: 'Set your UPI PIN',
    render: () =>
      html`<form method="post">
        <label
          >Last 6 digits of your debit card<input
            name="card"
            inputmode="numeric"
            pattern="[0-9]{6}"
            required
        /></label>
        ${pinField('pin', 'New PIN (4 or 6 digits)')}
        ${pinField('again', 'Repeat the PIN')}
        <button>Set PIN</button>
        ${hint('Any 6 digits will do for the card.')}
      </form>`,
    decide({ accounts }, accountRef, { pin, again }) {
      if (!pin || pin !== again) {
        return { problem: 'The two PINs differ.' };
      }
      accounts.setPin(accountRef, pin);
      return { status: 'success' };
    },
  },
};

export function accountPages(app, bank) {
  const { accounts } = bank;
  app.route({
    method: ['GET', 'POST'],
    url: '/account/:id',
    handler({ params, body }, reply) {
      const action = accounts.actions.get(params.id);
      if (!action) {
        return reply.callNotFound();
      }
      if (action.status === 'pending') {
        const form = FORMS[action.action];
        const { problem, ...result } = body
          ? form.decide(bank, action.accountRef, body)
          : {};
        if (!result.status) {
          const { bankName, maskedAccount } = accounts.get(action.accountRef);
          return sendPage(
            reply,
            page(
              { bankName, account: maskedAccount, title: form.title, problem },
              form.render(),
            ),
          );
        }
        accounts.actions.set(action.id, { ...action, ...result });
      }
      return reply.redirect(action.returnUrl, 303);
    },
  });
}
