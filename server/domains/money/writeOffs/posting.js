import { newId } from '../../../platform/ids.js';
import { postJournalEntry } from '../ledger/index.js';

/** Books a payment's loss against `account`. A negative `lossP` is a gain, or takes a loss back. */
export const postWriteOff = (ctx, { userId, paymentId }, account, lossP) =>
  postJournalEntry(ctx, {
    userId,
    paymentId,
    key: newId(),
    reason: 'writeOff',
    legs: { writtenOff: -lossP, [account]: lossP },
  });
