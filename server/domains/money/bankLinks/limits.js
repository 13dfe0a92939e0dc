import { DAILY_LIMITS } from '../../../../rules/npci.js';
import {
  addDays,
  HOUR_S,
  istDay,
  startOfIstDay,
} from '../../../../rules/time.js';
import { consumeRateLimit } from '../../../platform/rateLimits.js';
import { numberHashOf } from '../../identity/index.js';

export function msLeftToday({ clock }) {
  const now = clock.now();
  return startOfIstDay(addDays(istDay(now), 1)) - now;
}

/** Counts one use of a limit in DAILY_LIMITS, for the user's mobile number. Each starts afresh at midnight in India. */
export const consumeNpciLimit = async (ctx, name, userId) =>
  consumeRateLimit(
    ctx,
    { name, max: DAILY_LIMITS[name], windowS: msLeftToday(ctx) / 1000 },
    await numberHashOf(ctx, userId),
  );

/** A route's hook, for the account requests that NPCI does not count. */
export const countBankRequest =
  ctx =>
  ({ userId }) =>
    consumeRateLimit(
      ctx,
      {
        name: 'bankAccountRequests',
        max: ctx.settings.BANK_ACCOUNT_REQUESTS_PER_HOUR,
        windowS: HOUR_S,
      },
      userId,
    );
