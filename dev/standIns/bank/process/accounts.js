import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { openJournal } from '../../../support/journal.js';
import { madeUpName } from '../../../support/names.js';
import { seededRandom } from '../../../support/random.js';
import { BANKS, outsidePayee, PERSON } from './directory.js';

const MAX_WRONG_PINS = 3;

// A chosen UPI ID starts with a letter, so that none can pass for someone else's number.
const CHOSEN_VPA = /^(?!taken@)[a-z][\w.-]{2,}@potli$/;

export function openAccounts({ dataDir, clock }) {
  const changes = openJournal(dataDir, 'bank-accounts');
  // A chosen UPI ID, or a mobile number, and the account that it names. Null unmaps a number.
  const names = openJournal(dataDir, 'bank-upi-names');

  function get(accountRef) {
    const [bankId, phone] = accountRef.split(':');
    const bank = BANKS.find(({ id, openingP }) => id === bankId && openingP);
    if (!bank) {
      return null;
    }
    const usualVpa = `${phone}${bank === BANKS[0] ? '' : `.${bankId}`}@potli`;
    return {
      accountRef,
      phone,
      bankId,
      bankName: bank.name,
      maskedAccount: `••${seededRandom(accountRef).integer(1000, 9999)}`,
      usualVpa,
      vpa: usualVpa,
      openingP: bank.openingP,
      pin: bank.pin,
      wrongPins: 0,
      ...changes.get(accountRef),
    };
  }

  const change = (accountRef, fields) =>
    changes.set(accountRef, { ...changes.get(accountRef), ...fields });

  const describe = ({ accountRef, bankId, bankName, maskedAccount, pin }) => ({
    accountRef,
    bankId,
    bankName,
    maskedAccount,
    accountType: 'savings',
    hasPin: Boolean(pin),
  });

  const linkedTo = phone =>
    BANKS.map(({ id }) => get(`${id}:${phone}`)).filter(
      account => account?.holder,
    );

  const withVpa = (vpa = '') =>
    linkedTo(names.get(vpa)?.slice(-10) ?? vpa.slice(0, 10)).find(
      account => account.vpa === vpa,
    );

  function withNumber(number) {
    const linked = names.get(number) === null ? [] : linkedTo(number);
    return (
      linked.find(({ accountRef }) => accountRef === names.get(number)) ??
      linked[0]
    );
  }

  const mayHave = (account, vpa) =>
    vpa === account.usualVpa ||
    (CHOSEN_VPA.test(vpa) &&
      (withVpa(vpa) ?? account).accountRef === account.accountRef);

  return {
    get,
    withVpa,
    unmap: phone => names.set(phone, null),

    find: ({ customer, bankId }) =>
      [get(`${bankId}:${customer.phone}`)].filter(Boolean).map(describe),

    link({
      customer: { phone, name },
      accountRef,
      vpa: wanted,
      primary,
      mapNumber,
    }) {
      const account = get(accountRef);
      if (accountRef !== `${account?.bankId}:${phone}`) {
        return null;
      }
      const vpa = wanted ?? account.usualVpa;
      if (!mayHave(account, vpa)) {
        const ideas = [2, 4].map(
          digits => `${vpa.split('@')[0]}${phone.slice(-digits)}@potli`,
        );
        return {
          suggestions: [...ideas, account.usualVpa].filter(idea =>
            mayHave(account, idea),
          ),
        };
      }
      change(accountRef, {
        holder: account.holder || name || madeUpName(phone),
        vpa,
      });
      names.set(vpa, accountRef);
      if (primary || !mapNumber) {
        names.set(phone, mapNumber ? accountRef : null);
      }
      return { ...describe(account), vpa };
    },

    unlink({ accountRef }) {
      change(accountRef, { holder: null });
    },

    resolve({ vpa, number }) {
      const account = number ? withNumber(number) : withVpa(vpa);
      return account
        ? { vpa: account.vpa, name: account.holder, ...PERSON }
        : outsidePayee({ vpa, number });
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
      change(accountRef, {
        pin,
        wrongPins: 0,
        lockedUntil: null,
        pinSetAt: clock.now(),
      }),
  };
}
