import { json } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';

export function insertPayment({ db, clock }, payment) {
  const now = clock.now();
  return db.one`
    insert into payments (user_id, id, client_request_id, request_fingerprint, purpose, ref_id,
      title, method, amount_p, wallet_p, stage, source, bank_request, gateway_ref, history, created_at)
    values (${payment.userId}, ${newId()}, ${payment.clientRequestId}, ${payment.requestFingerprint},
      ${payment.purpose}, ${payment.refId ?? null}, ${payment.title}, ${payment.method},
      ${payment.amountP}, ${payment.walletP}, ${payment.stage}, ${json(payment.source ?? {})},
      ${json(payment.bankRequest ?? null)}, ${payment.gatewayRef ?? null},
      ${json([{ stage: payment.stage, at: now }])}, ${now})
    returning *`;
}

export const getPayment = async ({ db }, userId, id) =>
  found(
    await db.one`select * from payments where user_id = ${userId} and id = ${id}`,
    'payment',
  );

export const findPaymentById = ({ db }, id) =>
  db.one`select * from payments where id = ${id}`;

/** Every attempt to pay for one thing, oldest first. */
export const listPaymentsFor = ({ db }, { userId, refId }) =>
  db.many`select * from payments where user_id = ${userId} and ref_id = ${refId} order by id`;

export const hasPendingPayment = async ({ db }, { userId, refId }) =>
  Boolean(
    await db.one`
    select id from payments where user_id = ${userId} and ref_id = ${refId} and stage = 'pending'`,
  );

/** Every attempt to pay for some things of one purpose, and every refund of those attempts. */
export async function listPaymentsAndRefunds(
  { db },
  { userId, purpose, refIds },
) {
  const payments = await db.many`
    select * from payments where user_id = ${userId} and ref_id = any(${refIds}::uuid[])
      and purpose = ${purpose} order by id`;
  const refundedIds = payments
    .filter(({ refundedP }) => refundedP > 0)
    .map(({ id }) => id);
  if (refundedIds.length === 0) {
    return { payments, refunds: [] };
  }
  const refunds = await db.many`
    select * from refunds where user_id = ${userId} and payment_id = any(${refundedIds}::uuid[]) order by id`;
  return { payments, refunds };
}
