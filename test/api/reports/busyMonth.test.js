import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sell } from '../../../harness/afterSale.js';
import { monthRows, skipTo } from '../../../harness/monthEnd.js';
import { buy } from '../../../harness/partnerOrders.js';
import { staffClient } from '../../../harness/staff.js';
import { rupees, sumOf } from '../../../rules/money.js';
import { DAY_S } from '../../../rules/time.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { STAFF_SIGN_IN_HOURS: '2000' },
});
const [MARCH, APRIL] = ['2027-03', '2027-04'];
const GOODWILL_P = 1234;

await skipTo(potli, `${MARCH}-28T23:00+05:30`);
const admin = await staffClient(potli, 'admin');

const ship = ({ orderId, courier }) =>
  admin.post(`/orders/${orderId}/advance`, { status: 'shipped', courier });
const deliver = sale => sale.advance('delivered');

async function dispatch(sale) {
  await sale.advance('packed');
  await ship(sale);
}

async function takeOneBack(sale) {
  await sale.sendBack(sale.units(0, 1));
  await sale.advance('refunded');
}

/** What can befall an order, a step a day. */
const LIVES = {
  waits: [],
  cancelled: [sale => sale.cancel()],
  partCancelled: [
    sale => sale.cancelByStaff({ ...sale.units(0, 1), clientRequestId: 'one' }),
    dispatch,
    deliver,
  ],
  delivered: [dispatch, deliver],
  returned: [dispatch, deliver, takeOneBack],
  refused: [
    dispatch,
    ({ orderId }) =>
      admin.post(`/orders/${orderId}/fail-delivery`, { reason: 'Refused' }),
  ],
  appeased: [dispatch, deliver, sale => sale.guarantee(GOODWILL_P)],
};

const product = fc.record({
  priceP: fc.integer({ min: rupees(20), max: rupees(3000) }),
  qty: fc.integer({ min: 2, max: 4 }),
  gstRateBp: fc.constantFrom(0, 500, 1800, 4000),
  hsn: fc.constantFrom('0902', '6204', '8518'),
  isGrocery: fc.boolean(),
});

const draws = fc.sample(
  fc.noBias(
    fc.record({
      goods: fc.array(product, { minLength: 2, maxLength: 3 }),
      courier: fc.constantFrom('Tez Express', 'tez express', '=Dak'),
      paying: fc.constantFrom(
        { payMethod: 'cod' },
        { payMethod: 'upi' },
        { payMethod: 'card', walletP: 777 },
      ),
      buyer: fc.constantFrom(
        {},
        { buyerGstin: '27ZZZCY0000Y1Z4', buyerName: 'Example Traders' },
      ),
    }),
  ),
  { seed: 21, numRuns: 5 * Object.keys(LIVES).length },
);

const sales = [];
const recharge = await buy(
  potli,
  await potli.shopper({ walletP: rupees(5000) }),
  'recharge',
);
for (let day = 0; day < 8; day++) {
  for (const sale of sales) {
    await sale.steps.shift()?.(sale);
  }
  for (const life of draws.length > 0 ? Object.keys(LIVES) : []) {
    const { goods, courier, paying, buyer } = draws.pop();
    const sale = await sell(potli, goods, { ...paying, ...buyer });
    sales.push({ ...sale, life, courier, steps: [...LIVES[life]] });
  }
  await potli.advance(DAY_S);
}
const { paymentId } = sales.find(
  ({ life, order }) => life === 'delivered' && order.paymentId,
).order;
await potli.bank.post('/dispute', { paymentId, status: 'lost' });
await potli.advance(6 * DAY_S);

const paiseOf = cell =>
  Number(
    cell
      .match(/^(-?\d+)\.(\d\d)$/)
      .slice(1)
      .join(''),
  );
const total = (rows, ...columns) =>
  sumOf(rows, row => sumOf(columns, column => paiseOf(row[column])));
const where = (rows, column, value) =>
  rows.filter(row => row[column] === value);
const reader = month => name =>
  monthRows(potli, admin, { month, name: `${name}.csv` });
const inBothMonths = async name => [
  ...(await reader(MARCH)(name)),
  ...(await reader(APRIL)(name)),
];

for (const month of [MARCH, APRIL]) {
  const read = reader(month);

  test(`month ${month.slice(5)}: GSTR-1 agrees with the sales register`, async () => {
    const register = await read('sales-register');
    const taxableIn = async name => total(await read(name), 'Taxable Value');
    const exemptedP = total(
      await read('exemp'),
      'Exempted(other than nil rated/non GST supply)',
    );
    const [b2b, b2cl, b2cs, cdnr, cdnur] = await Promise.all(
      ['b2b,sez,de', 'b2cl', 'b2cs', 'cdnr', 'cdnur'].map(taxableIn),
    );
    assert.ok(b2b && b2cs && exemptedP);
    assert.equal(
      b2b + b2cl + b2cs + exemptedP - cdnr - cdnur,
      total(register, 'taxable'),
    );

    const hsn = [...(await read('hsn(b2b)')), ...(await read('hsn(b2c)'))];
    assert.deepEqual(
      [
        'Total Value',
        'Taxable Value',
        'Integrated Tax Amount',
        'Central Tax Amount',
        'State/UT Tax Amount',
      ].map(column => total(hsn, column)),
      ['total', 'taxable', 'igst', 'cgst', 'sgst'].map(column =>
        total(register, column),
      ),
    );
    assert.equal(
      sumOf(await read('docs'), row => Number(row['Total Number'])),
      new Set(register.map(({ number }) => number)).size,
    );
  });

  test(`month ${month.slice(5)}: the ledger agrees with the register, the settlements and the couriers`, async () => {
    const ledger = await read('ledger');
    const debitOf = account => {
      // The demo fills a new shopper's wallet with no payment.
      const rows = where(ledger, 'account', account).filter(
        row => row.payment_id,
      );
      return total(rows, 'debit') - total(rows, 'credit');
    };
    assert.equal(total(ledger, 'debit'), total(ledger, 'credit'));

    const registerP = total(await read('sales-register'), 'total');
    const gapP = total(await read('unmatched-orders'), 'ledger_less_register');
    assert.equal(
      registerP + gapP + (month === MARCH ? recharge.amountP : 0),
      -debitOf('sales'),
    );

    const settled = await read('settlements');
    const { items: statement } = await potli.bank.get('/shop-statement');
    const bankedP = sumOf(
      statement.filter(({ day }) => day.startsWith(month)),
      ({ amountP }) => amountP,
    );
    const cashP = total(await read('courier-cash'), 'collected');
    assert.ok(bankedP > 0 && cashP > 0);
    assert.deepEqual(
      [
        bankedP,
        total(settled, 'net'),
        total(settled, 'fee'),
        total(settled, 'gst_on_fee'),
        cashP,
      ],
      ['settled', 'settled', 'gatewayFees', 'gstOnFees', 'cash'].map(debitOf),
    );

    const agreed = amountP => ({ totalP: amountP, expectedP: amountP });
    assert.deepEqual(
      (await admin.get(`/month-end?month=${month}`)).comparisons,
      {
        gstr1: agreed(registerP),
        sales: agreed(-debitOf('sales')),
        settlements: agreed(bankedP),
        cash: agreed(cashP),
      },
    );
  });
}

test('over both months, only unshipped orders and goodwill part the ledger from the register', async () => {
  const unmatched = await inBothMonths('unmatched-orders');
  for (const { life, order } of sales) {
    const gaps = {
      waits: order.paymentId ? order.totalP : 0,
      appeased: -GOODWILL_P,
    };
    assert.equal(
      total(where(unmatched, 'order', order.number), 'ledger_less_register'),
      gaps[life] ?? 0,
      life,
    );
  }
});

test('each courier holds the cash of the parcels that it delivered, however its name was typed', async () => {
  const rows = await inBothMonths('courier-cash');
  for (const { life, order, courier, read } of sales) {
    const collected = where(rows, 'order', order.number).map(row => [
      row.courier,
      paiseOf(row.collected),
    ]);
    const isCollected =
      order.payMethod === 'cod' && LIVES[life].includes(deliver);
    assert.deepEqual(
      collected,
      isCollected ? [[courier.replace('=', "'="), (await read()).totalP]] : [],
    );
  }
  const { couriers } = await admin.get(`/month-end?month=${APRIL}`);
  assert.deepEqual(
    couriers.map(({ courier }) => courier.toLowerCase()).sort(),
    ['=dak', 'tez express'],
  );
});
