import {
  array,
  boolean,
  count,
  object,
  string,
} from '../../platform/schemas.js';
import {
  address,
  exactly,
  expectShape,
  nothing,
  some,
} from '../expectations.js';

const accountFields = {
  accountRef: string,
  bankName: string,
  maskedAccount: string,
  accountType: string,
  hasPin: boolean,
};

/** Runs `work(account)` while the operator's own account is linked. */
export async function whileLinked(bank, { phone, bankId, name }, work) {
  const [{ accountRef }] = expectShape(
    await bank.findAccounts({ phone, bankId }),
    some(object(accountFields)),
  );
  const linked = await bank.linkAccount({ phone, accountRef, name });
  try {
    return await work(
      expectShape(linked, object({ ...accountFields, vpa: string })),
    );
  } finally {
    await bank.unlinkAccount({ accountRef });
  }
}

async function tryAccount(bank, { accountRef, vpa }, { returnUrl }) {
  expectShape(
    await bank.resolvePayee({ vpa }),
    object({ vpa: exactly(vpa), name: string }),
  );
  const { id } = expectShape(
    await bank.startAccountAction({ accountRef, action: 'balance', returnUrl }),
    object({ id: string, url: address }),
  );
  expectShape(
    await bank.getAccountAction({ accountRef, id }),
    object({ status: exactly('pending') }),
  );
}

export const accountChecks = [
  {
    title: 'lists the banks and the EMI rates',
    async run(bank) {
      expectShape(
        await bank.listBanks(),
        some(object({ id: string, name: string })),
      );
      expectShape(
        await bank.listEmiRates(),
        array(object({ months: count, yearlyRateBp: count })),
      );
    },
  },
  {
    title: 'knows no payee by a made-up UPI ID',
    run: async bank =>
      expectShape(
        await bank.resolvePayee({ vpa: 'nobody@nosuchhandle' }),
        nothing,
      ),
  },
  {
    title:
      'links your account, looks up its UPI ID, opens a balance page and unlinks it',
    needs: ['phone', 'bankId', 'name'],
    run: (bank, given) =>
      whileLinked(bank, given, account => tryAccount(bank, account, given)),
  },
];
