import { phoneBook } from '../../../harness/phoneBook.js';
import {
  buy,
  flightsPath,
  newAccount,
  PURCHASES,
  whilePartner,
} from '../../../harness/partnerOrders.js';
import { rupees } from '../../../rules/money.js';

const payer = potli =>
  potli.shopper({ walletP: rupees(30_000), name: 'Meera Nair' });

const screen =
  (route, params) =>
  ({ open }) =>
    open({ route, params });

const bought =
  (purpose, route) =>
  async ({ potli, open }) => {
    const shopper = await payer(potli);
    const { id } = await buy(potli, shopper, purpose, {
      email: 'meera.nair@example.com',
    });
    return open({ shopper, route, params: { id } });
  };

const plans = screen('RechargePlans', {
  service: 'mobile',
  number: '9876543210',
});
const trip = bought('flight', 'Trip');

async function bills({ potli, open }) {
  const shopper = await payer(potli);
  await buy(potli, shopper, 'bill', { billerId: 'sigdi' });
  await shopper.post('/saved-billers', newAccount());
  return open({ shopper, route: 'Bills' });
}

export default {
  async recharge({ potli, open }) {
    const shopper = await payer(potli);
    await buy(potli, shopper, 'recharge', {
      number: '3000000402',
      operator: 'airtelDigitalTv',
      planId: 'airtelDigitalTv-3',
    });
    await buy(potli, shopper, 'recharge');
    await open({ shopper, route: 'Recharge' });
  },
  contacts: ({ open }) =>
    open({ route: 'RechargeContacts', beforeLoad: phoneBook('authorized') }),
  plans,
  async payRecharge(scene) {
    await (await plans(scene)).tap(/unlimited 5G and calls,/);
  },
  rechargeFailed: scene =>
    whilePartner(scene.potli, 'recharge', { fails: true }, () =>
      bought('recharge', 'RechargeStatus')(scene),
    ),
  bills,
  billers: screen('Billers', { category: 'electricity' }),
  async payBill(scene) {
    const app = await bills(scene);
    await app.tap(/^Roshnai Power \d/);
    await app.see(scene.t('bills:amountDue'));
  },
  async billBeingPaid({ potli, open, t }) {
    const shopper = await payer(potli);
    const account = newAccount();
    const params = await shopper.post('/saved-billers', account);
    await whilePartner(potli, 'billers', { pendingS: 9000 }, () =>
      buy(potli, shopper, 'bill', account),
    );
    const app = await open({ shopper, route: 'PayBill', params });
    await app.see(t('bills:standing.beingPaid.message'));
  },
  async refusedReceipt({ potli, open, t }) {
    const shopper = await payer(potli);
    const { paymentId: id } = await whilePartner(
      potli,
      'airline',
      { fails: true },
      () => buy(potli, shopper, 'flight'),
    );
    const app = await open({ shopper, route: 'Payment', params: { id } });
    await app.see(t('flights:outcomes.failed.title'));
  },
  billPaid: bought('bill', 'BillStatus'),
  flightSearch: screen('FlightSearch'),
  airports: screen('Airports', { end: 'to' }),
  async flightResults({ open, t }) {
    const app = await open({
      route: 'FlightSearch',
      params: { to: 'TRV', passengers: 2 },
    });
    await app.tap(t('flights:search.find'));
  },
  async booking({ potli, open }) {
    const shopper = await payer(potli);
    const { items } = await shopper.get(flightsPath(potli.ctx.clock.now()));
    await open({
      shopper,
      route: 'Booking',
      params: { flight: items[0], seats: 2 },
    });
  },
  trip,
  async cancelTrip(scene) {
    const app = await trip(scene);
    await app.tap(scene.t('flights:cancel.open'));
    await app.page
      .getByRole('button', { name: scene.t('flights:cancel.keep') })
      .hover();
  },
  async history({ potli, open }) {
    const shopper = await payer(potli);
    for (const purpose of Object.keys(PURCHASES)) {
      await buy(potli, shopper, purpose);
    }
    await open({ shopper, route: 'Pay' });
  },
  async trips({ potli, open }) {
    const shopper = await payer(potli);
    const { id } = await buy(potli, shopper, 'flight');
    await shopper.post(`/bookings/${id}/cancel`);
    await buy(potli, shopper, 'flight');
    await open({ shopper, route: 'Trips' });
  },
};
