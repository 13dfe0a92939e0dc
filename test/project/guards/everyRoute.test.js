import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fillCart } from '../../../harness/orders.js';
import { staffClient } from '../../../harness/staff.js';
import { contentsOf } from '../../support/contents.js';
import { liveFully, OPENING_WALLET } from '../../support/fullLife.js';
import { potliForTests } from '../../support/suite.js';
import { freshRequests } from './freshRequests.js';
import {
  fieldsOf,
  isId,
  kindsIn,
  listOperations,
  recording,
  samplesFor,
  sendAs,
  withValue,
} from './operations.js';
import { awkwardValues, wrongValues } from './values.js';

const PUBLIC = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /about',
  'GET /about/{name}',
  'GET /bank/forms/{id}/{key}',
  'GET /bank/return',
  'GET /confirm-email',
  'GET /delete-account',
  'GET /health',
  'GET /invoices/{id}/pdf',
  'GET /legal',
  'GET /legal/{name}',
  'GET /p/{id}',
  'GET /pictures/{id}',
  'GET /posters/{id}',
  'GET /premium-streams/{streamId}/{userId}/{expiresMs}/{signature}/{file}',
  'GET /streams/{streamId}/{signature}/{file}',
  'POST /auth/otp/request',
  'POST /auth/otp/verify',
  'POST /auth/passkey/request',
  'POST /auth/passkey/verify',
  'POST /auth/recovery/email/request',
  'POST /auth/recovery/email/verify',
  'POST /auth/recovery/new-account',
  'POST /auth/recovery/pin/binding',
  'POST /auth/recovery/pin/request',
  'POST /auth/recovery/pin/verify',
  'POST /auth/recovery/support',
  'POST /auth/refresh',
  'POST /auth/revoke',
  'POST /bank/return',
  'POST /confirm-email',
  'POST /delete-account',
  'POST /staff/sign-in',
  'POST /webhooks/{provider}',
];

// The kinds of record that are the same for every shopper.
const SHARED = [
  'banks',
  'barcodes',
  'deals',
  'p',
  'pincodes',
  'posters',
  'products',
  'ratings',
  'rows',
  'videos',
  'watchlist',
];

const potli = await potliForTests({
  settings: { CASH_ORDERS_PER_NUMBER: '1000', CASH_PER_NUMBER_P: '1000000000' },
});
const calls = [];
const owner = await potli.shopper(OPENING_WALLET);
const ids = await liveFully(potli, recording(owner, calls));
const ownIds = Object.keys(ids)
  .filter(kind => !SHARED.includes(kind))
  .map(kind => ids[kind]);
const stranger = await potli.shopper(OPENING_WALLET);
await fillCart(stranger, (await owner.get('/cart')).lines);
const tokens = {
  nobody: undefined,
  forger: `${owner.accessToken.slice(0, -6)}AAAAAA`,
  shopper: owner.accessToken,
  stranger: stranger.accessToken,
  packer: (await staffClient(potli, 'packer')).token,
  staff: (await staffClient(potli, 'agent')).token,
  admin: (await staffClient(potli, 'admin')).token,
};
const operations = await listOperations(potli);
await potli.ctx.jobs.stop();

const openTo = (...roles) =>
  operations.filter(({ access }) => roles.includes(access));
const samplesOf = operation => samplesFor(operation, calls, ids);

const send = (who, operation, request = samplesOf(operation)[0]) =>
  sendAs(request.token ?? tokens[who], potli.urls.api, operation, request);

const anew = request =>
  request.body?.clientRequestId
    ? { ...request, body: { ...request.body, clientRequestId: randomUUID() } }
    : request;

/** Sends a request with one value replaced. It is made anew once one has got past the schema. */
function varying(operation, makeRequest) {
  let request;
  return async (who, keys, value) => {
    request ??= await makeRequest();
    const reply = await send(
      who,
      operation,
      withValue(operation.schema, request, keys, value),
    );
    request = ['badRequest', 'notFound'].includes(reply.body.code)
      ? request
      : null;
    return reply;
  };
}

/** Each field of each sample request, with `sendWith(who, value)` to try a value in it. */
const placesIn = (chosen, fresh = {}) =>
  chosen.flatMap(operation => {
    const { name, access, schema } = operation;
    const makers = fresh[name]
      ? [fresh[name]]
      : samplesOf(operation).map(sample => () => anew(sample));
    return makers
      .map(make => varying(operation, make))
      .flatMap(sendVaried =>
        fieldsOf(schema).map(field => ({
          ...field,
          access,
          label: `${name} ${field.keys.join('.')}`,
          sendWith: (who, value) => sendVaried(who, field.keys, value),
        })),
      );
  });

/** Describes each value that `isFine(reply)` was not true of. */
async function faultsWith(valuesFor, isFine, fresh) {
  const faults = [];
  for (const place of placesIn(operations, fresh)) {
    for (const value of valuesFor(place)) {
      const reply = await place.sendWith(place.access, value);
      if (!isFine(reply)) {
        faults.push(
          `${place.label} = ${JSON.stringify(value)?.slice(0, 30)}: ${reply.status}`,
        );
      }
    }
  }
  return faults;
}

async function changingNothing(work, isWatched = () => true) {
  const read = async () => (await contentsOf(potli.ctx.db)).filter(isWatched);
  const before = await read();
  await work();
  assert.deepEqual(await read(), before);
}

const isOwners = ({ row }) => row.includes(owner.userId);
const aboutOwnRecords = openTo('shopper').filter(({ route }) =>
  kindsIn(route).some(([kind]) => !SHARED.includes(kind)),
);

test('only the routes listed here are open to all', () => {
  const closed = openTo('shopper', 'packer', 'staff', 'admin');
  const open = operations.filter(operation => !closed.includes(operation));
  assert.deepEqual(open.map(({ name }) => name).sort(), PUBLIC);
});

test('every other route refuses no token, a forged one and one of the wrong kind', () =>
  changingNothing(async () => {
    const refusals = {
      shopper: { nobody: 401, forger: 401, admin: 401 },
      packer: { nobody: 401, shopper: 401 },
      staff: { nobody: 401, shopper: 401, packer: 403 },
      admin: { nobody: 401, shopper: 401, staff: 403 },
    };
    for (const operation of openTo(...Object.keys(refusals))) {
      for (const [who, status] of Object.entries(refusals[operation.access])) {
        assert.equal(
          (await send(who, operation)).status,
          status,
          `${who} on ${operation.name}`,
        );
      }
    }
  }));

test('another shopper’s record in the address is not found', () =>
  changingNothing(async () => {
    for (const operation of aboutOwnRecords) {
      assert.equal(
        (await send('stranger', operation)).status,
        404,
        operation.name,
      );
    }
  }));

test('another shopper’s id in any field is answered like an id that nobody has', () =>
  changingNothing(async () => {
    const places = placesIn(openTo('shopper')).filter(
      ({ schema, keys }) =>
        isId(schema) && keys[0] !== 'path' && keys[1] !== 'cursor',
    );
    for (const { label, sendWith } of places) {
      const verdictOn = async id => {
        const { status, body } = await sendWith('stranger', id);
        return { status, code: body.code };
      };
      const onUnknown = await verdictOn(randomUUID());
      for (const id of ownIds) {
        assert.deepEqual(await verdictOn(id), onUnknown, label);
      }
    }
  }, isOwners));

test('nothing that a stranger can read holds another shopper’s ids or number', async () => {
  const secrets = new RegExp([...ownIds, owner.userId, owner.phone].join('|'));
  for (const operation of openTo('shopper', 'public').filter(
    ({ method }) => method === 'GET',
  )) {
    const { body } = await send('stranger', operation);
    // A recharge's plans are asked for by number, and repeat it.
    assert.doesNotMatch(
      JSON.stringify({ ...body, number: null }),
      secrets,
      operation.name,
    );
  }
});

test('no reply that needs a token may be cached', async () => {
  for (const operation of openTo('shopper', 'packer', 'staff', 'admin').filter(
    ({ method }) => method === 'GET',
  )) {
    const { headers } = await send(operation.access, operation);
    assert.equal(headers['cache-control'], 'no-store', operation.name);
  }
  const { headers } = await potli.api.send('GET', `/posters/${ids.posters}`);
  assert.match(headers['cache-control'], /max-age/);
});

test('a wrong type, a huge number, very long text or a NUL in any field is refused', () =>
  changingNothing(async () => {
    const isRefusal = ({ status, body }) =>
      [400, 404, 413, 414, 431].includes(status) && body.code && body.message;
    assert.deepEqual(await faultsWith(wrongValues, isRefusal), []);
  }));

test('no empty, extreme or odd value breaks a route or the jobs that it leaves', async () => {
  // A 429 would hide what the route does with the value.
  const isAnswered = ({ status }) => status < 500 && status !== 429;
  assert.deepEqual(
    await faultsWith(awkwardValues, isAnswered, freshRequests(potli, owner)),
    [],
  );
  await potli.advance(0);
  assert.deepEqual(
    await potli.ctx.db.many`select name, payload from jobs where failures > 0`,
    [],
  );
});

// Last, since it deletes them. It fails for a new kind of record until `liveFully` makes one.
test('the records that the stranger did not find are there for their owner', async () => {
  const deletesLast = aboutOwnRecords.toSorted(
    (a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'),
  );
  for (const operation of deletesLast) {
    const { status } = await send('shopper', operation);
    assert.ok([200, 409].includes(status), `${operation.name}: ${status}`);
  }
});
