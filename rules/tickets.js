import { Refusal } from './refusal.js';
import { cleanTyped } from './typedInput.js';

export const MAX_MESSAGE_LENGTH = 2000;

/** What the purchase guarantee covers. */
export const CLAIMS = ['notArrived', 'notAsDescribed'];

const CLAIMS_BY_STATUS = {
  shipped: ['notArrived'],
  outForDelivery: ['notArrived'],
  delivered: CLAIMS,
  returnRequested: CLAIMS,
  returned: CLAIMS,
  refunded: CLAIMS,
};

/** An order that has yet to ship has none: it can simply be cancelled. */
export const claimsOpenTo = order => CLAIMS_BY_STATUS[order.status] ?? [];

export function parseMessage(typed) {
  const message = String(typed ?? '').trim();
  if (!cleanTyped(message)) {
    throw new Refusal('emptyMessage', 'Write a few words.');
  }
  if (message.length > MAX_MESSAGE_LENGTH) {
    throw new Refusal(
      'longMessage',
      `Keep it within ${MAX_MESSAGE_LENGTH} characters.`,
    );
  }
  return message;
}

/** What stays in a message box once `sent` has arrived: whatever was typed while it was on its way. */
export const typedSinceSending = (inBox, sent) =>
  inBox.replace(sent, '').trimStart();
