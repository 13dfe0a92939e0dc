import { json } from '../../../platform/database/index.js';
import { found } from '../../../platform/errors.js';
import { newId } from '../../../platform/ids.js';

const COLUMN_DEFAULTS = {
  refundedP: 0,
  claimsRef: true,
  responseCode: null,
  handle: null,
  nextAction: null,
  sentAt: null,
  statusChecks: 0,
};

/** Gives the row without waiting for it, so that what follows from a payment travels with it. */
export async function insertPayment({ db, clock }, given) {
  const createdAt = clock.now();
  const row = {
    userId: given.userId,
    id: newId(),
    clientRequestId: given.clientRequestId,
    requestFingerprint: given.requestFingerprint,
    purpose: given.purpose,
    refId: given.refId ?? null,
    title: given.title,
    subject: given.subject ?? {},
    method: given.method,
    provider: given.provider ?? null,
    amountP: given.amountP,
    walletP: given.walletP,
    stage: given.stage,
    source: given.source ?? {},
    bankRequest: given.bankRequest ?? null,
    gatewayRef: given.gatewayRef ?? null,
    history: [{ stage: given.stage, at: createdAt.toISOString() }],
    createdAt,
    ...COLUMN_DEFAULTS,
  };
  await db.withoutWaiting(db.run`
    insert into payments (user_id, id, client_request_id, request_fingerprint, purpose, ref_id, title, subject,
      method, provider, amount_p, wallet_p, stage, source, bank_request, gateway_ref, history, created_at)
    values (${row.userId}, ${row.id}, ${row.clientRequestId}, ${row.requestFingerprint}, ${row.purpose},
      ${row.refId}, ${row.title}, ${json(row.subject)}, ${row.method}, ${row.provider}, ${row.amountP},
      ${row.walletP}, ${row.stage}, ${json(row.source)}, ${json(row.bankRequest)}, ${row.gatewayRef},
      ${json(row.history)}, ${createdAt})`);
  return row;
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

/** Every attempt to pay for some things of one purpose, and every refund of those attempts. */
export async function listPaymentsAndRefunds(
  { db },
  { userId, purpose, refIds },
) {
  // Shown the purpose, the planner would read all of the user's payments by its index.
  const payments = await db.many`
    select p.* from unnest(${refIds}::uuid[]) as wanted,
      lateral (select * from payments where user_id = ${userId} and ref_id = wanted offset 0) p
    where purpose = ${purpose} order by id`;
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
