import { randomUUID } from 'node:crypto';
import { fingerprint } from '../../../../../server/platform/signing.js';
import { openJournal } from '../../../../support/journal.js';
import { upiReport } from './transfers.js';

const INVALID_CREDENTIAL = 'XB';

/** An action is prepared, its PIN is typed on a page that gives a credential, and that is submitted once. */
export function openPad(bank) {
  const { accounts, behaviour, books, npci, payments } = bank;
  const prepared = openJournal(bank.dataDir, 'bank-pad-actions');
  const credentials = new Map();

  /** Gives what was typed, if the credential is unused and was made for exactly this action. */
  function redeem(credential, action) {
    const issued = credentials.get(credential);
    credentials.delete(credential);
    return issued?.digest === fingerprint(action) ? issued.typed : null;
  }

  function refusalOf(action, typed) {
    if (!typed) {
      return INVALID_CREDENTIAL;
    }
    return action.kind === 'setPin'
      ? null
      : accounts.refusePin(action.accountRef, typed.pin);
  }

  async function pay({ action, credential, sentAt }) {
    const { id: paymentId, accountRef, amountP } = action;
    const payment = books.get(paymentId);
    if (payment.state !== 'waiting') {
      return upiReport(bank, paymentId);
    }
    const code =
      refusalOf(action, redeem(credential, action)) ??
      (npci.allowsPayment(action, accounts.resolve(action.payee) ?? {})
        ? null
        : 'U16');
    if (code && !payment.payee) {
      await payments.failAttempt(payment, code);
      return { paymentId, outcome: 'declined', amountP, code };
    }
    await payments.answer({
      paymentId,
      accountRef,
      sentAt,
      hasStaleRecord:
        Boolean(payment.payee) && behaviour.happens('staleRecords'),
      ...(code
        ? { outcome: 'declined', code }
        : { outcome: 'success', ...behaviour.now.afterApproval }),
    });
    return upiReport(bank, paymentId);
  }

  function actOnAccount({ customer, action, credential }) {
    const { kind, accountRef } = action;
    if (kind === 'balance' && !npci.allowsToday('balance', customer.id)) {
      return { refused: 'limit' };
    }
    const typed = redeem(credential, action);
    const code = refusalOf(action, typed);
    if (code) {
      return { code };
    }
    if (kind === 'balance') {
      return { code: '00', balanceP: books.passbook(accountRef).balanceP };
    }
    accounts.setPin(accountRef, typed.newPin);
    return { code: '00' };
  }

  return {
    find: ({ id, key }) => [prepared.get(id)].find(entry => entry?.key === key),

    prepare({ customer, action }) {
      const { id, kind, accountRef, amountP, payee } = action;
      const { key } =
        prepared.get(id) ??
        prepared.set(id, {
          id,
          kind,
          accountRef,
          amountP,
          payee,
          digest: fingerprint(action),
          key: randomUUID(),
        });
      if (kind === 'pay' && !books.get(id)) {
        books.save({
          paymentId: id,
          method: 'upi',
          phone: customer.phone,
          accountRef,
          amountP,
          payee,
          state: 'waiting',
        });
      }
      const challenge = `${bank.publicUrl}/pad/${id}/${key}`;
      return {
        challenge,
        url: kind === 'pay' ? `${challenge}?submits=yes` : challenge,
      };
    },

    issueCredential({ digest }, typed) {
      const credential = randomUUID();
      credentials.set(credential, { digest, typed });
      return credential;
    },

    submit: request =>
      (request.action.kind === 'pay' ? pay : actOnAccount)(request),
  };
}
