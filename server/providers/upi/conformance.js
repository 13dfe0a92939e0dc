import { systemClock } from '../../platform/clock.js';
import { newId } from '../../platform/ids.js';
import { boolean, object, string, time } from '../../platform/schemas.js';
import {
  exactly,
  expectShape,
  expectThat,
  finalAnswer,
  nothing,
  some,
} from '../expectations.js';
import {
  customerFrom,
  forgedEventCheck,
  unknownPaymentCheck,
} from '../paymentExpectations.js';

const accountFields = {
  accountRef: string,
  bankId: string,
  bankName: string,
  maskedAccount: string,
  accountType: string,
  hasPin: boolean,
};

async function bind(upi, caller, { tell }) {
  const { to, text } = expectShape(
    await upi.startBinding(caller),
    object({ to: string, text: string, expiresAt: time }),
  );
  await tell(`Text this now from your phone to ${to}: ${text}`);
  const status = await finalAnswer(
    () => upi.getBinding({ ...caller, text }),
    answer => answer !== 'pending',
  );
  expectShape(status, exactly('bound'));
}

async function tryAccount(upi, caller, { accountRef, vpa }) {
  expectShape(
    await upi.resolvePayee({ ...caller, vpa }),
    object({ vpa: exactly(vpa), name: string, mcc: string, verified: boolean }),
  );
  const action = { id: newId(), kind: 'balance', accountRef };
  expectShape(
    await upi.prepare({ ...caller, action }),
    object({ challenge: string }),
  );
  const { code } = expectShape(
    await upi.submit({
      ...caller,
      action,
      credential: 'made-up',
      sentAt: systemClock.now(),
    }),
    object({ code: string }),
  );
  expectThat(code !== '00', 'a made-up credential was accepted');
}

async function linkAndUnlink(upi, caller, { bankId }) {
  const [{ accountRef }] = expectShape(
    await upi.findAccounts({ ...caller, bankId }),
    some(object(accountFields)),
  );
  const linked = await upi.linkAccount({
    ...caller,
    accountRef,
    primary: true,
    mapNumber: false,
  });
  try {
    await tryAccount(
      upi,
      caller,
      expectShape(linked, object({ ...accountFields, vpa: string })),
    );
  } finally {
    await upi.unlinkAccount({ ...caller, accountRef });
  }
}

export default [
  {
    title: 'lists the banks',
    run: async upi =>
      expectShape(
        await upi.listBanks(),
        some(object({ id: string, name: string })),
      ),
  },
  {
    title: 'knows no payee by a made-up UPI ID',
    run: async (upi, given) =>
      expectShape(
        await upi.resolvePayee({
          customer: customerFrom(given),
          vpa: 'nobody@nosuchhandle',
        }),
        nothing,
      ),
  },
  unknownPaymentCheck,
  forgedEventCheck,
  {
    title:
      'binds your phone, links your account, refuses a made-up credential, and undoes it all',
    needs: ['phone', 'name', 'bankId', 'device'],
    async run(upi, given) {
      const caller = { customer: customerFrom(given), device: given.device };
      await bind(upi, caller, given);
      await linkAndUnlink(upi, caller, given).finally(() => upi.unbind(caller));
    },
  },
];
