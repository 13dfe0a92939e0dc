import { request } from 'undici';
import {
  DEMO_DEVICE,
  TEST_PIN,
} from '../dev/standIns/bank/process/directory.js';

/** Verifies a sign-in's phone, and gives the status. `from` is the SIM that sends the SMS. */
export async function bindPhone(
  { bank },
  shopper,
  { device = DEMO_DEVICE, from } = {},
) {
  const { text } = await shopper.post('/upi/binding', { device });
  await bank.post('/sms', {
    from: from ?? (await shopper.get('/me')).phone,
    text,
  });
  return (await shopper.get('/upi/binding')).status;
}

/** Fills in the stand-in's pad, and gives the credential. */
export async function typeOnPad(challenge, typed = { pin: TEST_PIN }) {
  const { headers, body } = await request(challenge, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(typed)),
  });
  await body.dump();
  return new URL(headers.location).searchParams.get('credential');
}

/** Approves a payment from a linked account as the app does, and gives the payment. */
export const approveWithPin = async (
  shopper,
  { id, nextAction },
  pin = TEST_PIN,
) =>
  shopper.post(`/payments/${id}/submit`, {
    credential: await typeOnPad(nextAction.challenge, { pin }),
  });

/** Pays a payment's link in the stand-in for another UPI app, and gives the page that follows. */
export async function payInUpiApp({ urls }, { nextAction }, pin = TEST_PIN) {
  const address = `${urls.bank}/upi-app?${new URLSearchParams({ link: nextAction.upiLink })}`;
  return (
    await fetch(address, { method: 'POST', body: new URLSearchParams({ pin }) })
  ).text();
}
