import { DAY_S } from '../../../../../rules/time.js';
import { newId } from '../../../../platform/ids.js';
import { runHooks } from '../../../../platform/modules.js';
import { sendMail } from '../../../../platform/outbox.js';
import { sign } from '../../../../platform/signing.js';
import { consumeAll, refusalOf } from '../limits.js';
import { issuePass, readPass } from '../passes.js';

export const CONFIRMATION_PATH = '/confirm-email';

const LINK = { use: 'confirmEmail', lifeS: 7 * DAY_S };
const USER_LIMIT = { name: 'emailAsksByUser', max: 10, windowS: DAY_S };
const ADDRESS_LIMIT = { name: 'emailAsksByAddress', max: 3, windowS: DAY_S };

export const lastDigitsOf = phone => phone.slice(-4);

const findAddress = ({ db }, userId, address) =>
  db.one`select * from email_addresses where user_id = ${userId} and address = ${address}`;

/** The address may be a stranger's, so the mail holds nothing that a user typed. */
export const askToConfirm = (ctx, user, address) =>
  ctx.db.transactionFor(user.id, async () => {
    const { SIGNING_SECRET, PUBLIC_URL } = ctx.settings;
    await consumeAll(ctx, [
      [USER_LIMIT, user.id],
      [ADDRESS_LIMIT, sign(SIGNING_SECRET, 'emailAddress', address)],
    ]);
    const { id } = await ctx.db.one`
      insert into email_addresses (user_id, address, id, asked_at)
      values (${user.id}, ${address}, ${newId()}, ${ctx.clock.now()})
      on conflict (user_id, address) do update set asked_at = excluded.asked_at
      returning id`;
    const t = ctx.wordingIn(user.language);
    await sendMail(ctx, {
      to: address,
      subject: t('confirmEmail.title'),
      text: t('confirmEmail.mail', {
        digits: lastDigitsOf(user.phone),
        url: `${PUBLIC_URL}${CONFIRMATION_PATH}?pass=${issuePass(ctx, LINK, id)}`,
      }),
    });
  });

/**
 * Gives whether this user's mail may go to the address. If it has never been asked, it is asked
 * now. Past a limit that is skipped, so that it fails neither a profile nor a booking.
 */
export const askToConfirmOnce = (ctx, user, address) =>
  ctx.db.transactionFor(user.id, async () => {
    const known = await findAddress(ctx, user.id, address);
    if (!known && user.phone) {
      await refusalOf(askToConfirm(ctx, user, address));
    }
    return Boolean(known?.isConfirmed);
  });

/** What the link in the mail is about, if it still works. */
export const findAsked = (ctx, pass) => ctx.db.one`
  select user_id, address, is_confirmed, phone, language
  from email_addresses asked join users on users.id = user_id
  where asked.id = ${readPass(ctx, LINK, pass)} and phone is not null`;

export const confirmAddress = (ctx, { userId, address }) =>
  ctx.db.transactionFor(userId, async () => {
    const isNews = await ctx.db.run`
      update email_addresses set is_confirmed = true
      where user_id = ${userId} and address = ${address} and not is_confirmed`;
    if (isNews) {
      await runHooks(ctx, 'emailConfirmed', { userId, address });
    }
  });
