import { sql } from '../../platform/database/index.js';
import { sendNotice } from '../../platform/outbox.js';

// A recovery ticket is filed under the dormant account, but its writer may be a stranger. So it is
// for staff alone, and the account's owner is shown and told nothing of it.

/** Staff give no `userId`, and reach any ticket. */
export const openTo = userId =>
  userId ? sql`user_id = ${userId} and not is_recovery` : sql`true`;

export async function tellWriter(
  ctx,
  { id, userId, isRecovery },
  code,
  params,
) {
  if (!isRecovery) {
    await sendNotice(ctx, { userId, code, params, about: { ticketId: id } });
  }
}
