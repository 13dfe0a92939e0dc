import {
  linkAccount,
  readBinding,
  startBinding,
} from '../../../server/domains/money/index.js';
import { startChild } from '../../support/childProcess.js';
import { clientFor } from '../../support/http.js';
import { demoSecret } from '../../support/secrets.js';
import { createBankAdapters } from './adapters/index.js';
import { carrierRoute } from './carrier.js';
import { padReturnRoute } from './padReturn.js';
import { DEMO_DEVICE, mainAccountRef } from './process/directory.js';

export default {
  open({ dataDir, port, urls }) {
    const secret = demoSecret(dataDir, 'bank');
    const url = `http://127.0.0.1:${port + 2}`;
    const bank = clientFor(url);
    let child;

    async function bindAndLink(ctx, { id: userId, sessionId, phone }) {
      const caller = { userId, sessionId, device: DEMO_DEVICE };
      const { text } = await startBinding(ctx, caller);
      await bank.post('/sms', { from: phone, text });
      await readBinding(ctx, caller);
      return (
        await linkAccount(ctx, caller, { accountRef: mainAccountRef(phone) })
      ).vpa;
    }

    return {
      providers: createBankAdapters({ url, secret }),
      // A script pays far faster than a person, and this bank has no real names to guard.
      settings: {
        BANK_PAYMENTS_PER_MINUTE: '1000000',
        PAYEE_LOOKUPS_PER_HOUR: '1000000',
      },
      async start() {
        child = await startChild(new URL('process/main.js', import.meta.url), {
          dataDir,
          port: port + 2,
          publicUrl: urls.bank,
          apiUrl: urls.api,
          callbackUrl: `http://127.0.0.1:${port}`,
        });
      },
      close: () => child?.stop(),
      clockMoved: () => bank.post('/clock-moved', {}),
      routes(app, ctx) {
        padReturnRoute(app, ctx);
        carrierRoute(app, bank);
      },
      equipShopper: async (ctx, user, { bankLink = true }) => ({
        vpa: bankLink ? await bindAndLink(ctx, user) : null,
        bankUrl: urls.bank,
      }),
    };
  },
};
