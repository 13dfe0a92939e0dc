import { json } from '../../../platform/database/index.js';
import { conflict, found, tooManyRequests } from '../../../platform/errors.js';
import { consumeNpciLimit, msLeftToday } from './limits.js';

/** Who is asking, and from which phone. With no header, the device is the one that was bound. */
export const callerOf = ({ userId, session, headers }) => ({
  userId,
  sessionId: session.id,
  device: headers['upi-device'],
});

/** The user, as payment partners know them. */
export const customerOf = async ({ db }, userId) =>
  found(
    await db.one`
      select id, phone, name, email from user_profiles where id = ${userId} and deleted_at is null`,
    'account',
  );

export const notBound = () =>
  conflict(
    'notBound',
    'Verify this phone with your bank before using UPI on it.',
  );

const findBinding = ({ db }, { userId, sessionId }) =>
  db.one`select * from upi_bindings where user_id = ${userId} and session_id = ${sessionId}`;

export const isBound = async (ctx, caller) =>
  Boolean((await findBinding(ctx, caller))?.device);

async function unlessRefused(ctx, { userId, sessionId }, answer) {
  if (answer?.refused === 'notBound') {
    await ctx.db.run`
      update upi_bindings set device = null where user_id = ${userId} and session_id = ${sessionId}`;
    throw notBound();
  }
  if (answer?.refused) {
    throw tooManyRequests(msLeftToday(ctx));
  }
  return answer;
}

/**
 * Refuses a phone that is not bound. Otherwise gives `callBank(method, request)`, which calls the
 * UPI bank for that phone.
 */
export async function requireBound(ctx, caller) {
  const { device, ...customer } =
    (await ctx.db.one`
      select device, id, phone, name from upi_bindings join user_profiles on id = user_id
      where user_id = ${caller.userId} and session_id = ${caller.sessionId}`) ??
    {};
  if (!device) {
    throw notBound();
  }
  const phone = { customer, device: caller.device ?? device };
  return async (method, request) =>
    unlessRefused(
      ctx,
      caller,
      await ctx.providers.upi[method]({ ...request, ...phone }),
    );
}

/** Gives the SMS that proves the SIM. A phone that is already bound stays so meanwhile. */
export async function startBinding(ctx, caller) {
  const { userId, sessionId, device } = caller;
  await consumeNpciLimit(ctx, 'bindings', userId);
  const customer = await customerOf(ctx, userId);
  const sms = await unlessRefused(
    ctx,
    caller,
    await ctx.providers.upi.startBinding({ customer, device }),
  );
  await ctx.db.run`
    with given_up as (
      delete from upi_bindings where user_id = ${userId} and session_id <> ${sessionId} and device is null)
    insert into upi_bindings (user_id, session_id, attempt)
    values (${userId}, ${sessionId}, ${json({ device, text: sms.text, status: 'pending' })})
    on conflict (user_id, session_id) do update set attempt = excluded.attempt`;
  return sms;
}

// The bank keeps one phone for a customer, so binding this one unbinds any other.
const finishBinding = ({ db }, { userId, sessionId }, device) => db.run`
  with others as (delete from upi_bindings where user_id = ${userId} and session_id <> ${sessionId})
  update upi_bindings set device = ${device}, attempt = null
  where user_id = ${userId} and session_id = ${sessionId}`;

const failAttempt = ({ db }, { userId, sessionId }, attempt) => db.run`
  update upi_bindings set attempt = ${json(attempt)}
  where user_id = ${userId} and session_id = ${sessionId} and attempt ->> 'text' = ${attempt.text}`;

/** Gives `none`, `pending`, `bound`, `expired` or `wrongNumber`. */
export async function readBinding(ctx, caller) {
  const { attempt, device } = (await findBinding(ctx, caller)) ?? {};
  if (attempt?.status !== 'pending') {
    return attempt?.status ?? (device ? 'bound' : 'none');
  }
  const status = await ctx.providers.upi.getBinding({
    customer: await customerOf(ctx, caller.userId),
    device: attempt.device,
    text: attempt.text,
  });
  if (status === 'bound') {
    await finishBinding(ctx, caller, attempt.device);
  } else if (status !== 'pending') {
    await failAttempt(ctx, caller, { ...attempt, status });
  }
  return status;
}
