import { isShort, maxQtyOf } from '../../../../rules/cart.js';
import { json } from '../../../platform/database/index.js';
import { ApiError, badField, conflict } from '../../../platform/errors.js';
import { priceCart, storedCart } from './read.js';

function refuseRepeats(lines) {
  const ids = lines.map(line => line.productId);
  const again = ids.findIndex((id, index) => ids.indexOf(id) < index);
  if (again >= 0) {
    throw badField(
      `lines.${again}.productId`,
      'repeatedProduct',
      'A product can have only one line in the cart.',
    );
  }
}

function refuseUnknown(wanted, priced) {
  const index = wanted.findIndex(
    (line, place) => line.productId !== priced[place]?.productId,
  );
  if (index >= 0) {
    throw new ApiError(404, 'notFound', 'We could not find that product.', {
      field: `lines.${index}.productId`,
      productIds: [wanted[index].productId],
    });
  }
}

function refuseTooMany(line) {
  const { title, stock } = line.product;
  const maxQty = maxQtyOf(line.product);
  const details = { productIds: [line.productId], title, stock, maxQty };
  if (stock === 0) {
    throw conflict('soldOut', `${title} has sold out.`, details);
  }
  if (isShort(line)) {
    throw conflict(
      'notEnoughStock',
      `Only ${stock} left of ${title}.`,
      details,
    );
  }
  if (line.qty > maxQty) {
    throw conflict(
      'dealLimit',
      `You can buy ${maxQty} of ${title} in this deal.`,
      details,
    );
  }
}

const cartChanged = () =>
  conflict('cartChanged', 'Your cart has changed. Check it and try again.');

async function saveLines({ db }, { userId, lines }, ifVersion = null) {
  const stored = lines.map(({ productId, qty, addedAtP }) => ({
    productId,
    qty,
    addedAtP,
  }));
  const saved = await db.one`
    insert into carts (user_id, lines, version) values (${userId}, ${json(stored)}, 1)
    on conflict (user_id) do update set lines = excluded.lines, version = carts.version + 1
      where carts.version = coalesce(${ifVersion}, carts.version)
    returning version`;
  if (!saved) {
    throw cartChanged();
  }
  return saved.version;
}

/**
 * Makes `lines` the whole cart. Only a quantity that goes up is checked against the stock, so that
 * a line that sold out meanwhile does not block a change to another.
 */
export async function replaceCart(ctx, userId, { lines, version }) {
  refuseRepeats(lines);
  const stored = await storedCart(ctx, userId);
  if ((version ?? stored.version) !== stored.version) {
    throw cartChanged();
  }
  const before = new Map(stored.lines.map(line => [line.productId, line]));
  const qtyBefore = line => before.get(line.productId)?.qty ?? 0;
  const cart = await priceCart(ctx, {
    ...stored,
    lines: lines.map(line =>
      line.qty === qtyBefore(line) ? before.get(line.productId) : line,
    ),
  });
  refuseUnknown(lines, cart.lines);
  cart.lines.filter(line => line.qty > qtyBefore(line)).forEach(refuseTooMany);

  return { ...cart, version: await saveLines(ctx, cart, version) };
}

/** Takes these quantities out of the cart, and leaves whatever else is in it. */
export function takeFromCart({ db }, userId, lines) {
  const taken = json(
    Object.fromEntries(lines.map(line => [line.productId, line.qty])),
  );
  return db.run`
    update carts set version = version + 1, lines = (
      select coalesce(jsonb_agg(line || jsonb_build_object('qty', kept) order by place), '[]')
      from jsonb_array_elements(lines) with ordinality as stored (line, place),
        lateral (select (line ->> 'qty')::integer
          - coalesce((${taken} ->> (line ->> 'productId'))::integer, 0) as kept) as counted
      where kept > 0)
    where user_id = ${userId}`;
}
