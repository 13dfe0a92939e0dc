import assert from 'node:assert/strict';
import { sendJson } from '../dev/support/http.js';
import { eventually } from './eventually.js';

/** What the address has been sent, newest first, once the jobs that are due have run. */
export async function mailsTo(potli, address) {
  await potli.advance(0);
  const query = new URLSearchParams({ to: address });
  return (await potli.controls.get(`/mail?${query}`)).items;
}

export const linkIn = mail => mail.text.match(/http\S+confirm-email\S+/)?.[0];

export async function confirmEmail(potli, address) {
  // Another process may be the one that is sending it.
  const link = await eventually(async () =>
    linkIn((await mailsTo(potli, address)).find(linkIn)),
  );
  assert.equal((await sendJson('POST', link)).status, 200);
}

/** Gives the shopper a confirmed address, and a function that lists the other mails to it. */
export async function giveEmail(potli, shopper, address) {
  await shopper.patch('/me', { email: address });
  await confirmEmail(potli, address);
  return async () =>
    (await mailsTo(potli, address)).filter(mail => !linkIn(mail));
}
