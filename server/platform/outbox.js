import { newId } from './ids.js';

// Both commit with the caller's transaction and go out afterwards, so neither can fail it.

/**
 * Tells a user something, in the app and by push. `code` picks the wording from the `notices` of
 * a module's wording, and `about` is what a tap opens: `{orderId}`, `{paymentId}`, `{receivedId}` or `{ticketId}`.
 */
export function sendNotice(ctx, { userId, code, params, about }) {
  ctx.requireName('notice', code);
  return ctx.jobs.enqueue('notices.send', {
    id: newId(),
    userId,
    code,
    params,
    about,
  });
}

/** Mailboxes drop a second mail with the same `id`. An attachment is `{filename, base64}`. */
export const sendMail = (
  ctx,
  { id = newId(), to, subject, text, attachments },
) => ctx.jobs.enqueue('mail.send', { id, to, subject, text, attachments });

/** The same from inside a job, which saves queueing a second. `mail.id` must not change when the job is retried. */
export const sendMailNow = (ctx, mail) =>
  ctx.jobs.performNow('mail.send', mail);
