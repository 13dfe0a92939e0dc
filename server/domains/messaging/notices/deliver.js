import { addSeconds, DAY_S } from '../../../../rules/time.js';
import { json } from '../../../platform/database/index.js';
import { collectHooks } from '../../../platform/modules.js';
import { sendMail } from '../../../platform/outbox.js';
import { pushToDevices } from './devices.js';
import { wordsIn } from './wording.js';

export const NOTICE_SENT = 'noticeSent';

const WORTH_PUSHING_FOR_S = DAY_S;

/** The job behind `sendNotice`. The push and the mail are jobs of their own, so neither can hold up the list. */
export async function deliverNotice(ctx, job) {
  const { db, clock } = ctx;
  const { id, userId, code, params = {}, about = {} } = job;
  const user = await db.one`
    select language, email, exists (select from devices where user_id = ${userId}) as has_device
    from user_profiles where id = ${userId} and deleted_at is null`;
  if (!user) {
    return;
  }
  const notice = { id, about, ...wordsIn(ctx, user.language)(job) };
  await db.transaction(async () => {
    const isNew = await db.run`
      insert into notices (user_id, id, code, created_at, params, about)
      values (${userId}, ${id}, ${code}, ${clock.now()}, ${json(params)}, ${json(about)})
      on conflict do nothing`;
    if (!isNew) {
      return;
    }
    db.publish(NOTICE_SENT, { userId, notice });
    if (user.hasDevice && ctx.providers.push) {
      const until = addSeconds(clock.now(), WORTH_PUSHING_FOR_S);
      await ctx.jobs.enqueue('notices.push', { userId, notice, until });
    }
    if (
      user.email &&
      collectHooks(ctx.allModules, 'mailedNotices').includes(code)
    ) {
      await sendMail(ctx, {
        to: user.email,
        subject: notice.title,
        text: notice.text,
      });
    }
  });
}

export async function pushNotice(ctx, { userId, notice, until }) {
  if (ctx.providers.push && ctx.clock.now() <= new Date(until)) {
    await pushToDevices(ctx, userId, notice);
  }
}
