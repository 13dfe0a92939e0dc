import { qtyIn } from '../../../../rules/refunds.js';
import { badField } from '../../../platform/errors.js';

// Units are a list of `{productId, qty}`.

export const areAmong = (units, lines) =>
  units.every(named => qtyIn(units, named) <= qtyIn(lines, named));

export const areSameUnits = (some, others) =>
  areAmong(some, others) && areAmong(others, some);

export function requireDistinct(units) {
  if (new Set(units.map(named => named.productId)).size < units.length) {
    throw badField('lines', 'badRequest', 'lines names a product twice.');
  }
}

/** Those of `lines` that go on sale again: none without `restock`, and otherwise all but `writeOff`. */
export function sellableOf(lines, { restock, writeOff = [] }) {
  if (!areAmong(writeOff, lines)) {
    throw badField(
      'writeOff',
      'badRequest',
      'That is more than there is to write off.',
    );
  }
  return (restock ? lines : [])
    .map(line => ({ ...line, qty: line.qty - qtyIn(writeOff, line) }))
    .filter(line => line.qty > 0);
}
