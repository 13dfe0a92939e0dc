import { formatRupees } from '@potli/rules';
import { Platform } from 'react-native';
import { seededRandom } from '../../dev/support/random';
import { chooseMethod, OPEN_FORM, PAY } from './support/forms';
import { openPhone } from './support/phone';
import { realServer } from './support/realServer';

// ATTEMPT_SEEDS=1,2,3 runs other walks, or more of them.
const SEEDS = (process.env.ATTEMPT_SEEDS ?? Platform.OS).split(',');
const TRIES = 7;
const METHODS = {
  recharge: ['wallet', 'wallet', 'upi'],
  order: ['wallet', 'cod', 'upi'],
  addMoney: ['upi'],
  transfer: ['upi'],
};
const FAULTS = ['arrives', 'arrives', 'lost', 'delayed'].flatMap(request =>
  ['lost', 'outage', 'outage', 'hangs'].map(reply => ({ request, reply })),
);

const potli = realServer();

const tookEffect = ({ url, reply }) =>
  Boolean(url === '/payments' ? reply?.id : reply?.placedAt);

/** The payments and placed orders that the user has yet to be shown. One that the bank declined took nothing. */
async function listUnseen({ shopper, phone }, charges) {
  const { items } = await shopper.get('/payments');
  const isDeclined = id =>
    items.some(payment => payment.id === id && payment.stage === 'declined');
  return charges
    .filter(tookEffect)
    .map(({ reply }) => reply)
    .filter(
      ({ id, refId }) =>
        !isDeclined(id) &&
        !phone.shownIds.has(id) &&
        !(refId && phone.shownIds.has(refId)),
    );
}

/** One tap on Pay, perhaps a hurried one. Whatever it sends must be what that tap agreed to. */
async function tapPay(walk) {
  const { shopper, phone, random } = walk;
  const { charges } = phone.network;
  const earlier = [...charges];
  const { items } = await shopper.get('/payments');
  const label = phone.find(PAY).props.accessibilityLabel;
  const unseen = await listUnseen(walk, earlier);

  await phone.tap(PAY, { times: random.integer(1, 3) });
  const question = phone.dialog();
  const agrees = question && random.chance(0.7);
  if (question) {
    await phone.tap(agrees ? question.confirmLabel : question.cancelLabel);
  }

  const sent = charges.slice(earlier.length);
  const isRepeat = items.some(({ stage }) => stage === 'pending');
  if (unseen.length > 0 || ((isRepeat || question) && !agrees)) {
    expect(sent).toEqual([]);
  }
  expect(new Set(sent.map(({ url }) => url)).size).toBe(sent.length);
  for (const { body } of sent) {
    expect(label).toContain(formatRupees(body.amountP ?? body.totalP));
  }
}

const MEANWHILE = [
  ({ phone }) => phone.restart(),
  ({ phone }) => phone.network.deliverDelayed(),
  ({ random }) => potli.advance(random.pick([10, 100, 400])),
  async ({ phone }) => {
    await phone.setOnline(false);
    await phone.restart();
    await phone.setOnline(true);
  },
  // Only a payment that has been on show can have been approved at the bank.
  async ({ shopper, phone, random, answered }) => {
    const { items } = await shopper.get('/payments');
    const open = items.find(
      ({ id, nextAction }) =>
        nextAction && phone.shownIds.has(id) && !answered.has(id),
    );
    if (open) {
      answered.add(open.id);
      await potli.bank.post('/answer', {
        paymentId: open.id,
        outcome: random.pick(['success', 'declined', 'debitedThenFailed']),
        delayS: random.pick([undefined, 60, 350]),
      });
      await phone.poll();
    }
  },
];

async function tryOnce(walk, purpose) {
  const { phone, random } = walk;
  const { network } = phone;
  if (!phone.find(PAY) || random.chance(0.3)) {
    await OPEN_FORM[purpose](walk);
  }
  const method = random.pick(METHODS[purpose]);
  await chooseMethod(phone, method);
  const url =
    method === 'cod' ? undefined : random.pick([undefined, '/payments']);
  network.fault = random.chance(0.8) ? { ...random.pick(FAULTS), url } : null;
  // The form may have given way to the outcome of the last try.
  if (phone.find(PAY)) {
    await tapPay(walk);
  }
  if (network.isHanging) {
    await phone.restart();
  }
  for (let events = random.pick([0, 0, 1, 2, 3]); events > 0; events--) {
    await random.pick(MEANWHILE)(walk);
  }
  network.isDown = false;
}

describe.each(SEEDS)('from seed %s', seed => {
  test.each(Object.keys(METHODS))(
    'every %s that is charged had a tap of its own, and is shown',
    async purpose => {
      const shopper = await potli.shopper({ walletP: 500_000 });
      const phone = await openPhone(potli, shopper);
      const random = seededRandom(`${seed} ${purpose}`);
      const walk = { potli, shopper, phone, random, answered: new Set() };
      for (let tries = 0; tries < TRIES; tries++) {
        await tryOnce(walk, purpose);
      }
      await phone.restart();
      await phone.network.deliverDelayed();

      const { charges } = phone.network;
      const ids = charges.map(({ body }) => body.clientRequestId);
      expect(ids.length).toBeGreaterThan(0);
      expect(ids).toEqual([...new Set(ids)]);
      expect(charges.filter(({ tap }) => !tap)).toEqual([]);
      expect(await listUnseen(walk, charges)).toEqual([]);
    },
  );
});
