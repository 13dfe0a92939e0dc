import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fillCart, orderRequest, placeOrder } from '../../../harness/orders.js';
import { addProducts } from '../../../harness/products.js';
import { json, sql } from '../../../server/platform/database/index.js';
import { readMigration } from '../../../server/platform/database/migrate.js';
import { potliForTests } from '../../support/suite.js';

const potli = await potliForTests({
  settings: { SERVED_PINCODES: '560, 400001, 999999' },
});
const [bottle] = await addProducts(potli, [{ priceP: 20_000 }]);

const OFFICE = {
  label: 'Work',
  line1: '3 Mint Road',
  city: 'Mumbai',
  state: 'Maharashtra',
  pincode: '400001',
};

const labels = async shopper =>
  (await shopper.get('/addresses')).items.map(({ label, isDefault }) =>
    isDefault ? `${label}*` : label,
  );

test('a pincode gives its city and state, however it is typed', async () => {
  const shopper = await potli.shopper();
  for (const [typed, city, state] of [
    ['560038', 'Bengaluru', 'Karnataka'],
    ['५६० ०३८', 'Bengaluru', 'Karnataka'],
    ['110001', 'New Delhi', 'Delhi'],
    ['492001', 'Raipur', 'Chhattisgarh'],
    ['201301', 'Noida', 'Uttar Pradesh'],
    ['201310', 'Greater Noida', 'Uttar Pradesh'],
    ['744101', 'Port Blair', 'Andaman and Nicobar Islands'],
    ['194101', 'Leh', 'Ladakh'],
  ]) {
    assert.deepEqual(
      await shopper.get(`/pincodes/${encodeURIComponent(typed)}`),
      { city, state },
    );
  }
  await assert.rejects(shopper.get('/pincodes/999999'), { status: 404 });
  await assert.rejects(shopper.get('/pincodes/56003'), {
    status: 400,
    code: 'badPincode',
  });
});

test('what an address leaves out comes from the pincode and the account', async () => {
  const shopper = await potli.shopper();
  const { id: _id, ...saved } = await shopper.post('/addresses', {
    line1: ' 8  Beach Road ',
    pincode: '600 001',
  });
  assert.deepEqual(saved, {
    userId: shopper.userId,
    label: 'Home',
    name: shopper.name,
    phone: shopper.phone,
    line1: '8 Beach Road',
    line2: '',
    city: 'Chennai',
    state: 'Tamil Nadu',
    pincode: '600001',
    isDefault: false,
  });
});

test('a bad address names its field and is not saved', async () => {
  const shopper = await potli.shopper();
  for (const [field, change] of [
    ['pincode', { pincode: '012345' }],
    ['pincode', { pincode: 400001 }],
    ['line1', { line1: ' \u200b ' }],
    ['line1', { line1: 'x'.repeat(201) }],
    ['label', { label: 'a\u0000b' }],
    ['phone', { phone: '12345' }],
    ['city', { pincode: '999999', city: undefined }],
  ]) {
    await assert.rejects(shopper.post('/addresses', { ...OFFICE, ...change }), {
      status: 400,
      field,
    });
  }
  assert.deepEqual(await labels(shopper), ['Home*']);
});

test('a state is stored by its proper name, and one that the pincode is not in is queried', async () => {
  const shopper = await potli.shopper();
  const save = (pincode, state) =>
    shopper.post('/addresses', { ...OFFICE, pincode, state });
  for (const typed of ['TN', 'tamilnadu', 'तमिलनाडु']) {
    assert.equal((await save('600001', typed)).state, 'Tamil Nadu');
  }
  assert.equal((await save('605001', 'TN')).state, 'Tamil Nadu');
  await assert.rejects(save('600001', 'Maharashtra'), {
    status: 400,
    code: 'stateMismatch',
    field: 'state',
    state: 'Tamil Nadu',
  });
  await assert.rejects(save('600001', 'South'), { code: 'badState' });
});

test('states that were stored as typed are migrated, and one that cannot be read is asked for', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(shopper, [bottle]);
  const { db } = potli.ctx;
  for (const [pincode, state, expected] of [
    ['600001', 'T.N.', 'Tamil Nadu'],
    ['600001', 'Maharashtra', 'Tamil Nadu'],
    ['605001', 'तमिलनाडु', 'Tamil Nadu'],
    ['682555', 'India', 'Lakshadweep'],
    ['999999', 'j & k', 'Jammu and Kashmir'],
    ['999999', 'APO', 'APO'],
  ]) {
    await db.run`update addresses set pincode = ${pincode}, state = ${state} where id = ${shopper.addressId}`;
    await db.run`update orders set address = address || ${json({ pincode, state })} where id = ${order.id}`;
    await db.run`${sql.raw(readMigration('262-coded-states.sql'))}`;
    const [address] = (await shopper.get('/addresses')).items;
    const onOrder = (await shopper.get(`/orders/${order.id}`)).address;
    assert.deepEqual([address.state, onOrder.state], [expected, expected]);
  }
  await assert.rejects(placeOrder(shopper, [bottle]), {
    code: 'addressNeedsState',
  });
});

test('there is always one default', async () => {
  const shopper = await potli.shopper();
  const { id } = await shopper.post('/addresses', OFFICE);
  assert.deepEqual(await labels(shopper), ['Home*', 'Work']);
  await shopper.put(`/addresses/${id}`, { ...OFFICE, isDefault: true });
  await shopper.put(`/addresses/${id}`, { ...OFFICE, label: 'Office' });
  assert.deepEqual(await labels(shopper), ['Office*', 'Home']);
  await shopper.put(`/addresses/${id}`, { ...OFFICE, isDefault: false });
  assert.deepEqual(await labels(shopper), ['Home*', 'Work']);
  await shopper.delete(`/addresses/${shopper.addressId}`);
  assert.deepEqual(await labels(shopper), ['Work*']);
});

test('an address sent twice is saved once, and twenty is the most', async () => {
  const shopper = await potli.shopper();
  for (let flat = 1; flat < 20; flat++) {
    await shopper.post('/addresses', { ...OFFICE, line1: `Flat ${flat}` });
  }
  await shopper.post('/addresses', { ...OFFICE, line1: 'Flat 1' });
  assert.equal((await labels(shopper)).length, 20);
  await assert.rejects(shopper.post('/addresses', OFFICE), {
    status: 409,
    code: 'tooManyAddresses',
  });
});

test('another shopper’s address cannot be changed, deleted or delivered to', async () => {
  const [shopper, { addressId }] = [
    await potli.shopper(),
    await potli.shopper(),
  ];
  await assert.rejects(shopper.put(`/addresses/${addressId}`, OFFICE), {
    status: 404,
  });
  await assert.rejects(shopper.delete(`/addresses/${addressId}`), {
    status: 404,
  });
  await assert.rejects(placeOrder(shopper, [bottle], { addressId }), {
    status: 404,
  });
});

test('an order keeps its address when that is changed or deleted', async () => {
  const shopper = await potli.shopper();
  const order = await placeOrder(shopper, [bottle]);
  await shopper.put(`/addresses/${shopper.addressId}`, OFFICE);
  await shopper.delete(`/addresses/${shopper.addressId}`);
  assert.equal(
    (await shopper.get(`/orders/${order.id}`)).address.line1,
    '14 Palm Grove',
  );
});

test('after a gift to another address, Home and checkout still name the default', async () => {
  const shopper = await potli.shopper();
  const preselected = async () => {
    const { addressId, lastPayMethod } = await shopper.get('/checkout');
    return [addressId, lastPayMethod];
  };
  const office = await shopper.post('/addresses', OFFICE);
  assert.deepEqual(await preselected(), [shopper.addressId, null]);
  await placeOrder(shopper, [bottle], {
    addressId: office.id,
    payMethod: 'cod',
  });
  assert.deepEqual(await preselected(), [
    (await shopper.get('/home')).address.id,
    'cod',
  ]);
  const moved = await shopper.post('/addresses', {
    ...OFFICE,
    label: 'New home',
    isDefault: true,
  });
  assert.deepEqual(await preselected(), [moved.id, 'cod']);
});

test('only the operator’s pincodes are served', async () => {
  const shopper = await potli.shopper();
  const estimate = query =>
    shopper.get(`/delivery?productId=${bottle.id}${query}`);
  const atHome = await estimate('');
  assert.equal(atHome.pincode, '560038');
  assert.deepEqual(
    atHome.options.map(option => option.feeP),
    [4000, 5900, 9900, 4000],
  );
  const { pincode, served, options } = await estimate('&pincode=400002');
  assert.deepEqual([pincode, served, options], ['400002', false, []]);

  const far = await shopper.post('/addresses', {
    ...OFFICE,
    pincode: '400002',
  });
  const { addresses } = await shopper.get('/checkout');
  assert.deepEqual(
    addresses.map(address => address.served),
    [true, false],
  );
  await fillCart(shopper, [bottle]);
  await assert.rejects(
    shopper.post('/orders', await orderRequest(shopper, { addressId: far.id })),
    {
      status: 400,
      code: 'pincodeNotServed',
      field: 'addressId',
    },
  );
});
