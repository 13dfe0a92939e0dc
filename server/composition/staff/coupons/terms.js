import {
  MIN_UNLISTED_CODE_LENGTH,
  parseCouponCode,
} from '../../../../rules/coupons.js';
import { DAY_S } from '../../../../rules/time.js';
import { sql } from '../../../platform/database/index.js';
import { badField, parseField } from '../../../platform/errors.js';

const FURTHEST_MS = 5 * 366 * DAY_S * 1000;

// The first field of each kind is required.
const VALUE_FIELDS = {
  percent: ['percent', 'maxOffP'],
  amount: ['amountP'],
  freeDelivery: [],
};

function readCode(body) {
  const code = parseField(body, 'code', parseCouponCode);
  if (!body.isListed && code.length < MIN_UNLISTED_CODE_LENGTH) {
    throw badField(
      'code',
      'codeTooShort',
      `A code that the cart does not offer needs ${MIN_UNLISTED_CODE_LENGTH} or more characters, so that it cannot be guessed.`,
    );
  }
  return code;
}

function readValue(body) {
  const fields = VALUE_FIELDS[body.kind];
  if (fields.length > 0 && !body[fields[0]]) {
    throw badField(fields[0], 'badRequest', 'Say how much it takes off.');
  }
  const value = field => (fields.includes(field) ? body[field] : undefined);
  return {
    percent: value('percent'),
    maxOffP: value('maxOffP'),
    amountP: value('amountP'),
  };
}

function readTimes(body, now) {
  const [startsAt = now, endsAt] = ['startsAt', 'endsAt'].map(field => {
    const time = body[field] && new Date(body[field]);
    if (time && !(Math.abs(time - now) <= FURTHEST_MS)) {
      throw badField(field, 'badTime', 'Choose a time within five years.');
    }
    return time;
  });
  if (endsAt && (endsAt <= startsAt || endsAt <= now)) {
    throw badField(
      'endsAt',
      'badTime',
      'A coupon must end in the future, after it starts.',
    );
  }
  return { startsAt, endsAt };
}

const NAMES_IN_CATALOGUE = {
  categories: sql`
    select unnest(array[category, subcategory]) as name
    from (select distinct category, subcategory from product_listings) places`,
  brands: sql`select distinct brand as name from product_listings`,
};

/** Gives the catalogue's own spellings. A misspelt name would make a coupon that applies to nothing. */
async function readNames({ db }, body, field) {
  if (!body[field]?.length) {
    return [];
  }
  const rows = await db.many`${NAMES_IN_CATALOGUE[field]}`;
  const known = new Map(rows.map(({ name }) => [name.toLowerCase(), name]));
  return body[field].map(typed => {
    const name = known.get(typed.trim().toLowerCase());
    if (!name) {
      throw badField(field, 'unknownName', `No product is under “${typed}”.`);
    }
    return name;
  });
}

/** A new coupon's terms, checked. */
export const readTerms = async (ctx, body) => ({
  ...body,
  code: readCode(body),
  ...readValue(body),
  ...readTimes(body, ctx.clock.now()),
  categories: await readNames(ctx, body, 'categories'),
  brands: await readNames(ctx, body, 'brands'),
});
