import { randomUUID } from 'node:crypto';
import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { openJournal } from '../../../support/journal.js';
import { madeUpName } from '../../../support/names.js';
import { seededRandom } from '../../../support/random.js';
import { BANKS, outsidePayee } from './directory.js';

const MAX_WRONG_PINS = 3;

export function openAccounts({ dataDir, clock }) {
  const changes = openJournal(dataDir, 'bank-accounts');
  const actions = openJournal(dataDir, 'bank-account-actions');

  function get(accountRef) {
    const [bankId, phone] = accountRef.split(':');
    const bank = BANKS.find(({ id, openingP }) => id === bankId && openingP);
    if (!bank) {
      return null;
    }
    return {
      accountRef,
      phone,
      bankName: bank.name,
      maskedAccount: `••${seededRandom(accountRef).integer(1000, 9999)}`,
      vpa: `${phone}${bank === BANKS[0] ? '' : `.${bankId}`}@potli`,
      openingP: bank.openingP,
      pin: bank.pin,
      wrongPins: 0,
      ...changes.get(accountRef),
    };
  }

  const change = (accountRef, fields) =>
    changes.set(accountRef, { ...changes.get(accountRef), ...fields });

  const describe = ({ accountRef, bankName, maskedAccount, pin }) => ({
    accountRef,
    bankName,
    maskedAccount,
    accountType: 'savings',
    hasPin: Boolean(pin),
  });

  const linkedTo = phone =>
    BANKS.map(({ id }) => get(`${id}:${phone}`)).filter(
      account => account?.holder,
    );

  const withVpa = vpa =>
    linkedTo(vpa.slice(0, 10)).find(account => account.vpa === vpa);

  return {
    get,
    withVpa,
    actions,

    find: ({ phone, bankId }) =>
      [get(`${bankId}:${phone}`)].filter(Boolean).map(describe),

    link({ phone, accountRef, name }) {
      const account = get(accountRef);
      if (account?.phone !== phone || !accountRef.endsWith(`:${phone}`)) {
        return null;
      }
      change(accountRef, { holder: name || madeUpName(phone) });
      return { ...describe(account), vpa: account.vpa };
    },

    unlink({ accountRef }) {
      change(accountRef, { holder: null });
    },

    resolve({ vpa, phone }) {
      const account = phone ? linkedTo(phone)[0] : withVpa(vpa);
      return account
        ? { vpa: account.vpa, name: account.holder }
        : outsidePayee({ vpa, phone });
    },

    /** Gives the response code that refuses this PIN, or null. */
    refusePin(accountRef, typedPin) {
      const { pin, wrongPins, lockedUntil } = get(accountRef);
      if (!pin) {
        return 'AM';
      }
      if (lockedUntil && new Date(lockedUntil) > clock.now()) {
        return 'Z6';
      }
      if (typedPin === pin) {
        change(accountRef, { wrongPins: 0 });
        return null;
      }
      if (wrongPins + 1 < MAX_WRONG_PINS) {
        change(accountRef, { wrongPins: wrongPins + 1 });
        return 'ZM';
      }
      change(accountRef, {
        wrongPins: 0,
        lockedUntil: addSeconds(clock.now(), DAY_S),
      });
      return 'Z6';
    },

    setPin: (accountRef, pin) =>
      change(accountRef, { pin, wrongPins: 0, lockedUntil: null }),

    startAction(request) {
      const id = randomUUID();
      return actions.set(id, { ...request, id, status: 'pending' });
    },
  };
}
