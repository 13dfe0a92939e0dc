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

const newPinForm = (proof, advice) => () =>
  html`<form method="post">
    ${proof} ${pinField('newPin', 'New PIN (4 or 6 digits)')}
    ${pinField('again', 'Repeat the PIN')}
    <button>Set PIN</button>
    ${advice && hint(advice)}
  </form>`;

const otpField = html`<label
  >OTP from your bank<input
    name="otp"
    inputmode="numeric"
    pattern="[0-9]{6}"
    required
/></label>`;

const PIN_FORM = { title: 'Enter UPI PIN', render: pinPad };

const FORMS = {
  pay: PIN_FORM,
  balance: PIN_FORM,
  setPin: {
    title: 'Set your UPI PIN',
    render: newPinForm(otpField, 'Any 6 digits will do for the OTP.'),
  },
  changePin: {
    title: 'Change your UPI PIN',
    render: newPinForm(pinField('pin', 'Present PIN')),
  },
};

/** Stands for NPCI's library: it checks no PIN and moves no money, and ends with a credential in its address. */
export function padPages(app, { accounts, apiUrl, pad }) {
  app.route({
    method: ['GET', 'POST'],
    url: '/pad/:id/:key',
    handler({ params, query, body }, reply) {
      const action = pad.find(params);
      if (!action) {
        return reply.callNotFound();
      }
      const problem = body?.newPin !== body?.again && 'The two PINs differ.';
      if (body && !problem) {
        const credential = pad.issueCredential(action, body);
        const ending = query.submits
          ? `/stand-ins/pad?paymentId=${action.id}&`
          : '/bank/return?';
        return reply.redirect(
          `${apiUrl}${ending}credential=${credential}`,
          303,
        );
      }
      const { title, render } = FORMS[action.kind];
      const { bankName, maskedAccount } = accounts.get(action.accountRef);
      const payee = action.payee && accounts.resolve(action.payee)?.name;
      const heading = {
        bankName,
        account: maskedAccount,
        payee,
        amountP: action.amountP,
        title,
        problem,
      };
      return sendPage(reply, page(heading, render()));
    },
  });
}
