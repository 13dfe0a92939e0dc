import { randomBytes } from 'node:crypto';
import { addSeconds } from '../../../../../rules/time.js';
import { openJournal } from '../../../../support/journal.js';
import { known } from '../parts.js';

const TOKEN_LIFE_S = 45;
const SMS_NUMBER = '+919000000000';

export function openBindings({ dataDir, clock, accounts, npci }) {
  const tokens = new Map();
  // A customer's id gives their number, and a number gives the one phone that is bound to it.
  const bindings = openJournal(dataDir, 'bank-bindings');

  const statusOf = token =>
    !token || (token.status === 'pending' && token.expiresAt <= clock.now())
      ? 'expired'
      : token.status;

  return {
    start({ customer, device }) {
      if (!npci.allowsToday('binding', `${customer.id} on ${device}`)) {
        return { refused: 'limit' };
      }
      const text = `TAMRA UPI ${randomBytes(16).toString('hex')}`;
      const expiresAt = addSeconds(clock.now(), TOKEN_LIFE_S);
      tokens.set(text, { customer, device, expiresAt, status: 'pending' });
      return { to: SMS_NUMBER, text, expiresAt };
    },

    /** The carrier says which SIM sent the text, by default the customer's own. Only the first sender counts. */
    receiveSms({ from: sender, text }) {
      const token = known(tokens.get(text), 'token');
      const { customer, device } = token;
      const from = sender ?? customer.phone;
      if (statusOf(token) === 'pending') {
        token.status = from === customer.phone ? 'bound' : 'wrongNumber';
        if (token.status === 'bound') {
          bindings.set(customer.id, from);
          bindings.set(from, {
            customerId: customer.id,
            device,
            at: clock.now(),
          });
        }
      }
      return { status: statusOf(token) };
    },

    status: ({ text }) => statusOf(tokens.get(text)),

    isBound({ customer, device }) {
      const binding = bindings.get(customer.phone);
      return binding?.customerId === customer.id && binding.device === device;
    },

    unbind({ customer }) {
      const phone = bindings.get(customer.id);
      if (bindings.get(phone)?.customerId === customer.id) {
        bindings.set(phone, null);
        accounts.unmap(phone);
      }
    },

    /** When an account last got a new phone or a new PIN, after which banks lower its limit for a day. */
    lastChangeAt(accountRef) {
      const { phone, pinSetAt = 0 } = accounts.get(accountRef);
      return Math.max(
        new Date(pinSetAt),
        new Date(bindings.get(phone)?.at ?? 0),
      );
    },
  };
}
