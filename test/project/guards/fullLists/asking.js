import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { flightsPath } from '../../../../harness/partnerOrders.js';
import { PREMIUM, SERIES } from '../../../../harness/video.js';
import { daysOfMonth, istMonth } from '../../../../rules/months.js';
import { many } from './filling.js';

const MAX_ORDERS_AT_ONCE = 1000;

async function followLinks({ potli, shopper, admin, ids }) {
  const follow = link => shopper.get(link.replace(/^http:\/\/[^/]+/, ''));
  const { items } = await shopper.get(`/orders/${ids.orders}/invoices`);
  await follow(items[0].pdfUrl);

  for (const title of [SERIES, PREMIUM]) {
    const { id } = await potli.ctx.db
      .one`select id from videos where title = ${title}`;
    await follow((await shopper.get(`/videos/${id}`)).episodes[0].streamUrl);
  }

  const { nextAction } = await (
    await potli.shopper()
  ).pay({
    purpose: 'addMoney',
    amountP: 10_000,
    method: 'netbanking',
  });
  await follow(nextAction.url);

  const create = { width: 800, height: 800, channels: 3, background: 'teal' };
  const [banner] = (await admin.get('/banners')).items;
  const { body } = await admin.upload(
    `/banners/${banner.id}/picture`,
    await sharp({ create }).jpeg().toBuffer(),
  );
  await follow(body.picture);
}

/** Makes the requests that cannot be made up from a route's schema, each so as to get the largest reply. */
export async function makeSpecialRequests(scene) {
  const { potli, shopper, admin, order, ids } = scene;
  const now = potli.ctx.clock.now();
  const month = istMonth(now);
  for (const path of [
    '/about/terms',
    '/attempts/unanswered?purpose=addMoney&amountP=100',
    '/banks/tamra/accounts',
    '/categories?name=Home',
    `/delivery?productId=${ids.products}`,
    flightsPath(now),
    '/grocery/rows/topSellers',
    '/home/rows/topSellers',
    '/pincodes/560001',
    '/products?q=kettle',
    '/suggestions?q=kettle',
    `/transactions/statement?${new URLSearchParams(daysOfMonth(month))}`,
  ]) {
    await shopper.get(path);
  }
  for (const path of [
    `/month-end?month=${month}`,
    '/products?q=kettle',
    `/shoppers?q=${shopper.phone}`,
  ]) {
    await admin.get(path);
  }
  await followLinks(scene);

  const { clientRequestId } = order;
  await shopper.post('/attempts/close', { clientRequestId });
  await shopper.post('/hubs/orderStatus/negotiate');
  await shopper.post(`/orders/${order.id}/again`);
  await admin.post('/orders/advance', {
    orderIds: many(MAX_ORDERS_AT_ONCE, () => randomUUID()),
    status: 'packed',
  });
}
