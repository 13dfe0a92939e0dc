import { linkAccount } from '../../../server/domains/money/index.js';
import { startChild } from '../../support/childProcess.js';
import { clientFor } from '../../support/http.js';
import { demoSecret } from '../../support/secrets.js';
import { createBankAdapter } from './adapter.js';
import { mainAccountRef } from './process/directory.js';

export default {
  open({ dataDir, port, urls }) {
    const secret = demoSecret(dataDir, 'bank');
    const bankUrl = `http://127.0.0.1:${port + 2}`;
    let child;
    return {
      providers: { bank: createBankAdapter({ url: bankUrl, secret }) },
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
          callbackUrl: `http://127.0.0.1:${port}/bank/callback`,
        });
      },
      close: () => child?.stop(),
      clockMoved: () => clientFor(bankUrl).post('/clock-moved', {}),
      async equipShopper(ctx, user) {
        const { vpa } = await linkAccount(
          ctx,
          user.id,
          mainAccountRef(user.phone),
        );
        return { vpa };
      },
    };
  },
};
