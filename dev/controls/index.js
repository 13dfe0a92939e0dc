import { randomInt } from 'node:crypto';
import { addSeconds, DAY_S } from '../../rules/time.js';
import {
  findOrCreateUser,
  signIn,
  updateProfile,
} from '../../server/domains/identity/index.js';
import { postJournalEntry } from '../../server/domains/money/index.js';
import { found } from '../../server/platform/errors.js';
import { createHttpServer } from '../../server/platform/http/server.js';
import {
  boolean,
  integer,
  MAX_AMOUNT_P,
  object,
  text,
} from '../../server/platform/schemas.js';
import { madeUpName } from '../support/names.js';
import { moveClock } from './moveClock.js';

async function makeShopper({ ctx, callStandIns }, wishes) {
  const phone = String(randomInt(6_000_000_000, 10_000_000_000));
  const { id: userId } = await findOrCreateUser(ctx, phone);
  const user = await updateProfile(ctx, userId, {
    name: wishes.name ?? madeUpName(phone),
  });
  if (wishes.walletP) {
    const legs = { cash: -wishes.walletP, wallet: wishes.walletP };
    await postJournalEntry(ctx, {
      userId,
      key: 'opening',
      reason: 'addMoney',
      legs,
    });
  }
  const { accessToken, refreshToken, sessionId } = await signIn(ctx, user);
  const shopper = { ...user, sessionId };
  const equipment = await callStandIns('equipShopper', ctx, shopper, wishes);
  return Object.assign(
    { accessToken, refreshToken, phone, userId, name: user.name },
    ...equipment,
  );
}

export async function buildControls(server) {
  const { ctx, callStandIns } = server;
  const app = createHttpServer(ctx.log.child({}, { level: 'error' }), {
    forceCloseConnections: true,
  });

  app.post(
    '/shoppers',
    {
      schema: {
        body: object(
          {},
          {
            walletP: integer(0, MAX_AMOUNT_P * 1000),
            member: boolean,
            bankLink: boolean,
            push: boolean,
            name: text(80),
          },
        ),
      },
    },
    ({ body }) => makeShopper(server, body),
  );

  app.post(
    '/dormant-accounts',
    { schema: { body: object({ phone: text(10) }) } },
    async ({ body }) => {
      const longAgo = addSeconds(ctx.clock.now(), -400 * DAY_S);
      const user = await ctx.db.one`
        update users set last_active_at = ${longAgo} where phone = ${body.phone} returning last_active_at`;
      return found(user, 'account');
    },
  );

  app.post(
    '/clock',
    {
      schema: {
        body: object({
          advanceS: { type: 'number', minimum: 0, maximum: 3650 * DAY_S },
        }),
      },
    },
    ({ body }) => moveClock(server, body.advanceS),
  );

  await callStandIns('controls', app, ctx);
  return app;
}
