import { DAY_S } from '../../../rules/time.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { clientRequestId, object, string } from '../../platform/schemas.js';
import { dormantUserOf, recoveryRoute } from '../identity/index.js';
import { openTicket } from './open.js';
import { messageText } from './schemas.js';

const LIMIT = { name: 'recoveryTickets', max: 5, windowS: DAY_S };

export const recoveryRoutes = (app, ctx) =>
  app.post(
    '/auth/recovery/support',
    recoveryRoute('Ask support to open a dormant account', {
      takes: { text: messageText },
      mayTake: { clientRequestId },
      reply: object({ number: string }),
    }),
    async ({ body }) => {
      const { id } = await dormantUserOf(ctx, body);
      return ctx.db.transactionFor(id, async () => {
        await consumeRateLimit(ctx, LIMIT, id);
        return openTicket(ctx, id, { ...body, isRecovery: true });
      });
    },
  );
