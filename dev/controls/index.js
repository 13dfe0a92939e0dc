import { randomInt } from 'node:crypto';
import { DAY_S } from '../../rules/time.js';
import {
  findOrCreateUser,
  startSession,
  updateProfile,
} from '../../server/domains/identity/index.js';
import { postJournalEntry } from '../../server/domains/money/index.js';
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
  const equipment = await callStandIns('equipShopper', ctx, user, wishes);
  const { accessToken, refreshToken } = await startSession(ctx, user);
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
            name: text(80),
          },
        ),
      },
    },
    ({ body }) => makeShopper(server, body),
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
