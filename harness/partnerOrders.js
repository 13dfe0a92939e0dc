import { randomInt } from 'node:crypto';
import { addDays, istDay } from '../rules/time.js';

export const TRAVELLERS = [
  { name: 'Meera Nair', age: 34 },
  { name: 'Kabir Nair', age: 8 },
];

/** A Roshnai Power account that nobody has paid yet. */
export const newAccount = () => ({
  billerId: 'roshnai',
  consumerNo: `${randomInt(1e10, 1e11)}1`,
});

export const flightsPath = (now, search) =>
  `/flights?${new URLSearchParams({
    from: 'DEL',
    to: 'BOM',
    date: addDays(istDay(now), 3),
    passengers: TRAVELLERS.length,
    cabin: 'economy',
    ...search,
  })}`;

/** By purpose: its route, its provider, its status once delivered, and a request for one. */
export const PURCHASES = {
  recharge: {
    path: '/recharges',
    partner: 'recharge',
    delivered: 'success',
    async request(shopper) {
      const { number, operator, items } = await shopper.get(
        `/recharge/plans?number=${shopper.phone}`,
      );
      return { number, operator, planId: items[0].id };
    },
  },
  bill: {
    path: '/bills',
    partner: 'billers',
    delivered: 'success',
    request: newAccount,
  },
  flight: {
    path: '/bookings',
    partner: 'airline',
    delivered: 'booked',
    async request(shopper, now) {
      const { items } = await shopper.get(flightsPath(now));
      return { flightId: items[0].id, passengers: TRAVELLERS };
    },
  },
};

/** An unpaid purchase, with `pay(fields, payer)`, from the wallet unless told otherwise, and `read()`. */
export async function prepare(potli, shopper, purpose, fields) {
  const { path, request } = PURCHASES[purpose];
  const now = potli.ctx?.clock.now() ?? new Date();
  const purchase = await shopper.post(path, {
    ...(await request(shopper, now)),
    ...fields,
  });
  const { id: refId, amountP } = purchase;
  return {
    ...purchase,
    pay: (more, payer = shopper) =>
      payer.pay({ purpose, refId, amountP, method: 'wallet', ...more }),
    read: () => shopper.get(`${path}/${refId}`),
  };
}

/** Pays for a purchase from the wallet, and gives it once its partner has been asked. */
export async function buy(potli, ...what) {
  const purchase = await prepare(potli, ...what);
  await purchase.pay();
  await potli.advance(0);
  return { ...purchase, ...(await purchase.read()) };
}

/** Runs `work` while a partner misbehaves. */
export async function whilePartner({ controls }, partner, behaviour, work) {
  await controls.post(`/${partner}/behaviour`, behaviour);
  try {
    return await work();
  } finally {
    await controls.post(`/${partner}/behaviour`, {});
  }
}

export const partnerOrders = async ({ controls }, partner) =>
  (await controls.get(`/${partner}/orders`)).items;
