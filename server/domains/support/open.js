import { claimsOpenTo, parseMessage } from '../../../rules/tickets.js';
import { HOUR_S } from '../../../rules/time.js';
import { json } from '../../platform/database/index.js';
import { badField, conflict, parseField } from '../../platform/errors.js';
import { newId } from '../../platform/ids.js';
import { sendMail } from '../../platform/outbox.js';
import { consumeRateLimit } from '../../platform/rateLimits.js';
import { getOrder } from '../commerce/index.js';
import { getUser } from '../identity/index.js';
import { getPayment } from '../money/index.js';
import { WHOLE } from './view.js';

const TICKET_LIMIT = { name: 'tickets', max: 30, windowS: HOUR_S };

/** Checks that the order or payment is the user's own, and gives its name. */
async function nameSubject(ctx, userId, { orderId, paymentId, claim }) {
  if (claim && !orderId) {
    throw badField(
      'orderId',
      'claimNeedsOrder',
      'Choose the order that the claim is about.',
    );
  }
  const order = orderId && (await getOrder(ctx, userId, orderId));
  const payment = paymentId && (await getPayment(ctx, userId, paymentId));
  if (claim && !claimsOpenTo(order).includes(claim)) {
    throw conflict(
      'claimNotOpen',
      'That claim cannot be made on this order now.',
    );
  }
  return order?.number ?? payment?.title ?? null;
}

const saysTheSame = (ticket, { text, ...subject }) =>
  ticket.messages[0].text === text &&
  Object.entries(subject).every(([field, value]) => ticket[field] === value);

export const requestIdReused = () =>
  conflict('requestIdReused', 'That request was used for a different message.');

/** The law wants each complaint acknowledged, with its number and a copy. */
async function mailCopy(ctx, { id, userId, number, firstText }) {
  const { email, language } = await getUser(ctx, userId);
  const t = ctx.wordingIn(language);
  if (email) {
    await sendMail(ctx, {
      id,
      to: email,
      subject: t('ticket.copy.subject', { number }),
      text: t('ticket.copy.text', { number, firstText }),
    });
  }
}

/** With `isRecovery` it comes from whoever has a dormant account's number, who may not be its owner. */
export function openTicket(ctx, userId, request) {
  const { db, clock } = ctx;
  const {
    orderId = null,
    paymentId = null,
    claim = null,
    clientRequestId = null,
    isRecovery = false,
  } = request;
  const text = parseField(request, 'text', parseMessage);
  return db.transactionFor(userId, async () => {
    const earlier = await db.one`
      select ${WHOLE} from tickets where user_id = ${userId} and client_request_id = ${clientRequestId}`;
    if (earlier && !saysTheSame(earlier, { text, orderId, paymentId, claim })) {
      throw requestIdReused();
    }
    if (earlier) {
      return earlier;
    }
    const about = await nameSubject(ctx, userId, request);
    await consumeRateLimit(ctx, TICKET_LIMIT, userId);
    const at = clock.now();
    const messages = json([{ from: 'user', text, at }]);
    const ticket = await db.one`
      insert into tickets (user_id, id, client_request_id, order_id, payment_id, claim, about,
        is_recovery, status, messages, waiting_since, created_at, updated_at)
      values (${userId}, ${newId()}, ${clientRequestId}, ${orderId}, ${paymentId}, ${claim}, ${about},
        ${isRecovery}, 'open', ${messages}, ${at}, ${at}, ${at})
      returning ${WHOLE}`;
    if (!isRecovery) {
      await mailCopy(ctx, ticket);
    }
    return ticket;
  });
}
