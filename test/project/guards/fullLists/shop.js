import { randomUUID } from 'node:crypto';
import { addCoupon } from '../../../../harness/coupons.js';
import { longest } from '../../../../harness/fullLists.js';
import { addStaffPasskey } from '../../../../harness/passkeys.js';
import { addDeal } from '../../../../harness/products.js';
import { BANNER_LIMITS } from '../../../../rules/banners.js';
import { MAX_CART_LINES } from '../../../../rules/cart.js';
import { DEFAULT_ZONE } from '../../../../rules/delivery.js';
import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import { MAX_REVIEW_LENGTH } from '../../../../rules/ratings.js';
import { addDays } from '../../../../rules/time.js';
import { PAGE_ROWS } from '../../../../server/platform/paging.js';
import { copyRow, fill, many, PAST_MOST_LIMITS } from './filling.js';

const NAME_LENGTH = 80;

const fullZone = n => ({
  name: longest(NAME_LENGTH),
  pincodes: many(1000, at => String(100_000 + n * 1000 + at)),
  holidays: many(100, at => addDays('2040-01-01', at)),
});

async function fillZones(potli, admin) {
  const add = n => admin.post('/zones', { ...DEFAULT_ZONE, ...fullZone(n) });
  await add(100);
  await copyRow(potli, { table: 'delivery_zones', count: 97 }, fullZone);
  await fill(n => add(101 + n));
}

async function fillBanners(potli, admin) {
  const add = () =>
    admin.post(`/banners/${randomUUID()}`, {
      front: 'home',
      title: longest(BANNER_LIMITS.title),
      subtitle: longest(BANNER_LIMITS.subtitle),
      q: 'bottle',
    });
  await add();
  await copyRow(potli, { table: 'banners', count: BANNER_LIMITS.kept - 2 });
  await fill(add);
}

async function fillOffers(potli, products) {
  const [first, ...others] = products.slice(MAX_CART_LINES);
  const { id } = await addDeal(potli, { productId: first.id, priceP: 900 });
  await copyRow(
    potli,
    { table: 'deals', like: { id }, count: others.length },
    n => ({ product_id: others[n].id }),
  );
  const coupon = await addCoupon(potli, { amountP: 100, isListed: true });
  const names = many(50, n => longest(PRODUCT_LIMITS.name, `${n} `));
  await copyRow(potli, { table: 'coupons', count: 51 }, n => ({
    code: `WORDY${n}`,
    categories: names,
    brands: names,
  }));
  return coupon;
}

async function fillSynonyms(potli, admin) {
  await admin.post('/synonyms', { phrase: 'flask', meaning: longest(100) });
  await copyRow(potli, { table: 'search_synonyms', count: 998 }, n => ({
    phrase: longest(60, `${n} `),
  }));
  await fill(n => admin.post('/synonyms', { phrase: `jug${n}`, meaning: 'x' }));
}

async function fillStaff(potli, admin) {
  await copyRow(potli, { table: 'staff', count: 1000 }, n => ({
    name: longest(NAME_LENGTH),
    email: `${n}@potli.test`.padStart(254, 'x'),
  }));
  await addStaffPasskey(admin, potli.urls.api);
  await copyRow(potli, { table: 'staff_passkeys', count: 9 }, () => ({
    credential_id: randomUUID(),
  }));
}

const fillSettlements = ({ ctx }) => ctx.db.run`
  insert into settlements (id, day, utr, payments_p, refunds_p, chargebacks_p, fees_p, tax_p, other_p, net_p)
  select gen_random_uuid(), '2020-01-01', 'UTR' || n, 0, 0, 0, 0, 0, 0, 0
  from generate_series(1, ${PAGE_ROWS}::integer) as n`;

/** A page of the longest reviews of a product, each reported by all of the reviewers. */
export async function fillReviews(potli, productId) {
  const { db } = potli.ctx;
  const userIds = await copyRow(
    potli,
    { table: 'users', count: PAST_MOST_LIMITS },
    n => ({ phone: String(5_000_000_000 + n), name: longest(NAME_LENGTH) }),
  );
  const { groupId } =
    await db.one`select group_id from products where id = ${productId}`;
  await copyRow(potli, { table: 'ratings', count: PAGE_ROWS }, n => ({
    user_id: userIds[n],
    group_id: groupId,
    text: longest(MAX_REVIEW_LENGTH),
    moderation: 'reported',
  }));
  await db.run`
    insert into review_reports (user_id, rating_id, reason, created_at)
    select reporter, id, 'spam', created_at from ratings, unnest(${userIds}::uuid[]) as reporter
    where moderation = 'reported'`;
}

/** Fills the lists that staff keep, and gives a coupon that any order may use. */
export async function fillShop(potli, admin, products) {
  await fillZones(potli, admin);
  await fillBanners(potli, admin);
  await fillSynonyms(potli, admin);
  await fillStaff(potli, admin);
  await fillSettlements(potli);
  return fillOffers(potli, products);
}
