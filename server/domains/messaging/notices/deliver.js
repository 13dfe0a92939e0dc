import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { collectHooks } from '../../../platform/modules.js';
import { sendMail } from '../../../platform/outbox.js';
import { pushToDevices } from './devices.js';
import { wordsIn } from './wording.js';

export const NOTICE_SENT = 'noticeSent';

const WORTH_PUSHING_FOR_S = DAY_S;

const storeOnce = (ctx, { id, userId, code, params }, notice, email) =>
  ctx.db.transaction(async () => {
    const now = ctx.clock.now();
    const isNew = await ctx.db.run`
      insert into notices (user_id, id, code, created_at, params, about)
      values (${userId}, ${id}, ${code}, ${now},
        ${json(params ?? {})}, ${json(notice.about)})
      on conflict do nothing`;
    if (!isNew) {
      return;
    }
    ctx.db.publish(NOTICE_SENT, { userId, notice });
    if (email && collectHooks(ctx.allModules, 'mailedNotices').includes(code)) {
      await sendMail(ctx, {
        to: email,
        subject: notice.title,
        text: notice.text,
      });
    }
  });

/** The job behind `sendNotice`. When the push service fails, only the push is repeated. */
export async function deliverNotice(ctx, job) {
  const { id, userId, about = {} } = job;
  const user = await ctx.db.one`
    select language, email,
      (select created_at from notices where user_id = ${userId} and id = ${id}) as stored_at
    from user_profiles where id = ${userId} and deleted_at is null`;
  if (!user) {
    return;
  }
  const { language, email, storedAt } = user;
  const notice = { id, about, ...wordsIn(ctx, language)(job) };
  await storeOnce(ctx, job, notice, email);

  const isStale =
    storedAt && addSeconds(storedAt, WORTH_PUSHING_FOR_S) < ctx.clock.now();
  if (ctx.providers.push && !isStale) {
    await pushToDevices(ctx, userId, notice);
  }
}
