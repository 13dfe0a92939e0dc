import { newId } from './ids.js';

// Both commit with the caller's transaction and go out afterwards, so neither can fail it.

/**
 * Tells a user something, in the app and by push. `code` picks the wording from a feature's
 * `notices`, and `about` is what a tap opens: `{orderId}`, `{paymentId}`, `{receivedId}` or `{ticketId}`.
 */
export const sendNotice = (ctx, { userId, code, params, about }) =>
  ctx.jobs.enqueue('notices.send', {
    id: newId(),
    userId,
    code,
    params,
    about,
  });

export const sendMail = (ctx, { to, subject, text }) =>
  ctx.jobs.enqueue('mail.send', { id: newId(), to, subject, text });
