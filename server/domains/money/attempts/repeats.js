import { boolean, object, string, time } from '../../../platform/schemas.js';
import { AWAITS_BANK } from '../payments/index.js';

/** An earlier payment that a new one may repeat by mistake. It only advises: nothing is refused for it. */
export const repeatsSchema = object({
  paymentId: string,
  isPaid: boolean,
  createdAt: time,
});

/** The latest payment of this amount for this purpose that the bank may yet carry out. */
export const findUnansweredPayment = (
  { db },
  { userId, purpose, amountP },
) => db.one`
  select id as payment_id, false as is_paid, created_at from payments
  where user_id = ${userId} and purpose = ${purpose} and amount_p = ${amountP}
    and ${AWAITS_BANK} and claims_ref
  order by created_at desc limit 1`;
