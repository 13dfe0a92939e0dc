import { isShort, maxQtyOf } from '../../../../rules/cart.js';
import { conflict } from '../../../platform/errors.js';

const detailsOf = lines => {
  const [{ product }] = lines;
  return {
    productIds: lines.map(line => line.productId),
    title: product.title,
    stock: product.stock,
    maxQty: maxQtyOf(product),
  };
};

function refuse(lines, code, describe) {
  if (lines.length > 0) {
    const sentences = lines.map(line => describe(line.product));
    throw conflict(code, sentences.join(' '), detailsOf(lines));
  }
}

/** Refuses lines that the stock cannot fill, naming each. */
export function refuseShortLines(lines) {
  const short = lines.filter(isShort);
  refuse(
    short.filter(line => line.product.status === 'unrated'),
    'notOnSale',
    ({ title }) => `${title} is not on sale yet.`,
  );
  refuse(
    short.filter(line => line.product.stock === 0),
    'soldOut',
    ({ title, status }) =>
      status === 'withdrawn'
        ? `${title} is no longer sold.`
        : `${title} has sold out.`,
  );
  refuse(
    short,
    'notEnoughStock',
    ({ title, stock }) => `Only ${stock} left of ${title}.`,
  );
}

export const refuseOverDealLimit = lines =>
  refuse(
    lines.filter(line => line.qty > maxQtyOf(line.product)),
    'dealLimit',
    product =>
      `You can buy ${maxQtyOf(product)} of ${product.title} in this deal.`,
  );
