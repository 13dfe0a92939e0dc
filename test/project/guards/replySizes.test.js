import assert from 'node:assert/strict';
import { test } from 'node:test';
import { everyItem, staffClient } from '../../../harness/staff.js';
import { rupees } from '../../../rules/money.js';
import { liveFully } from '../../support/fullLife.js';
import { potliForTests } from '../../support/suite.js';
import { makeSpecialRequests } from './fullLists/asking.js';
import { fillLists } from './fullLists/index.js';
import {
  listOperations,
  operationOf,
  recording,
  samplesFor,
  sendAs,
} from './operations.js';
import {
  LARGER_KB,
  MOST_ITEMS,
  NOT_FILLED,
  NOT_MEASURED,
  USUAL_KB,
} from './replyBounds.js';

const potli = await potliForTests({
  settings: { BILL_LOOKUPS_PER_HOUR: '1000', QUERY_TIMEOUT_SECONDS: '120' },
});

const calls = [];
const shopper = recording(
  await potli.shopper({ walletP: rupees(1_00_00_000) }),
  calls,
);
const admin = recording(await staffClient(potli, 'admin'), calls);
const usualIds = await liveFully(potli, shopper);
const { order, ids: largestIds } = await fillLists(potli, { shopper, admin });
const ids = { ...usualIds, ...largestIds };
await makeSpecialRequests({ potli, shopper, admin, order, ids });

const operations = (await listOperations(potli)).map(operation => ({
  ...operation,
  shape: JSON.stringify(operation.reply) ?? operation.name,
  replies: [],
}));
for (const call of calls) {
  operationOf(operations, call)?.replies.push(call.reply);
}
const measured = operations.filter(({ name }) => !NOT_MEASURED.includes(name));
const reads = measured.filter(({ method }) => method === 'GET');
for (const read of reads) {
  const token = read.access === 'shopper' ? shopper.accessToken : admin.token;
  const [request] = samplesFor(read, [], ids);
  read.replies.push(await sendAs(token, potli.urls.api, read, request));
}

const answersTo = ({ replies }) => replies.filter(({ status }) => status < 400);

const kbOf = ({ headers, body }) =>
  Math.ceil(
    (headers['content-length'] ?? Buffer.byteLength(JSON.stringify(body))) /
      1024,
  );

const mayHoldAList = ({ reply, shape }) =>
  !reply || /"items":|"additionalProperties":[{t]/.test(shape);

const alikeTo = ({ shape }) =>
  operations.filter(other => other.shape === shape);

test('every read is answered, and every write that gives a list answers in a shape that is measured', () => {
  const isMeasured = operation =>
    operation.method === 'GET'
      ? answersTo(operation).length > 0
      : !mayHoldAList(operation) ||
        alikeTo(operation).flatMap(answersTo).length > 0;
  assert.deepEqual(
    measured.filter(each => !isMeasured(each)).map(({ name }) => name),
    [],
  );
});

test('every list is full: it has a next page, or the most items that it may', () => {
  const faults = reads.flatMap(read => {
    const lists = answersTo(read).flatMap(({ body }) =>
      body.items ? body : [],
    );
    const most = Math.max(...lists.map(({ items }) => items.length));
    const isFull =
      lists.some(({ nextCursor, nextPage }) => nextCursor ?? nextPage) ||
      most === MOST_ITEMS[read.name];
    return lists.length === 0 || isFull || NOT_FILLED.includes(read.name)
      ? []
      : `${read.name}: ${most} items`;
  });
  assert.deepEqual(faults, []);
});

test('no reply is larger than its bound, or fails', () => {
  const faults = measured.flatMap(operation => {
    const { name, replies } = operation;
    const kb = Math.max(...replies.map(kbOf));
    const boundKb =
      LARGER_KB[name] ??
      Math.max(
        ...alikeTo(operation).map(each => LARGER_KB[each.name] ?? USUAL_KB),
      );
    const isBoundNeedless = kb < LARGER_KB[name] / 3;
    return [
      ...replies
        .filter(({ status }) => status >= 500)
        .map(({ status }) => `${name}: ${status}`),
      ...(kb > boundKb || isBoundNeedless ? [`${name}: ${kb} KB`] : []),
    ];
  });
  assert.deepEqual(faults, []);
});

test('pages that end early for their size leave no order out', async () => {
  const listed = await everyItem(shopper, '/orders');
  assert.deepEqual(
    listed.map(({ id }) => ({ id })),
    await potli.ctx.db
      .many`select id from orders where user_id = ${shopper.userId} order by id desc`,
  );
});
