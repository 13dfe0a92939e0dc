import { json, sql } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';

export function insertPayment({ db, clock }, payment) {
  const now = clock.now();
  const row = {
    user_id: payment.userId,
    id: newId(),
    client_request_id: payment.clientRequestId,
    request_fingerprint: payment.requestFingerprint,
    purpose: payment.purpose,
    ref_id: payment.refId ?? null,
    title: payment.title,
    subject: json(payment.subject ?? {}),
    method: payment.method,
    provider: payment.provider ?? null,
    amount_p: payment.amountP,
    wallet_p: payment.walletP,
    stage: payment.stage,
    source: json(payment.source ?? {}),
    bank_request: json(payment.bankRequest ?? null),
    gateway_ref: payment.gatewayRef ?? null,
    history: json([{ stage: payment.stage, at: now }]),
    created_at: now,
  };
  return db.one`
    insert into payments (${sql.raw(Object.keys(row).join(', '))})
    values (${sql.join(Object.values(row))}) returning *`;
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

export const findRefund = ({ db }, userId, id) =>
  db.one`select * from refunds where user_id = ${userId} and id = ${id}`;

export const listRefundsOf = ({ db }, { userId, id }) =>
  db.many`select * from refunds where user_id = ${userId} and payment_id = ${id} order by id`;

/** Those that wait for the shopper to say where they should go. */
export const listRefusedRefunds = async (ctx, payment) =>
  (await listRefundsOf(ctx, payment)).filter(({ refusedAt }) => refusedAt);
