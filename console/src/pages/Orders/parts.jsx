import { formatRupees } from '@potli/rules';
import { reachedAt } from '@potli/rules/returns.js';
import { Pictured } from '../../components/Picture.jsx';
import { formatDay, formatHours, formatTime } from '../../utils/time.js';
import {
  DELIVERY_TYPES,
  describeVariant,
  joinFacts,
  rupeesIfAny,
} from '../../utils/words.js';

export const speedOf = ({ deliveryType, slotStart, slotEnd }) =>
  slotStart ? formatHours(slotStart, slotEnd) : DELIVERY_TYPES[deliveryType];

export function arrivalOf(order) {
  const deliveredAt = reachedAt(order, 'delivered');
  return deliveredAt
    ? { Delivered: formatTime(deliveredAt) }
    : { Due: joinFacts(formatDay(order.deliveryDay), speedOf(order)) };
}

export const totalsOf = order => ({
  'Delivery fee': rupeesIfAny(order.deliveryFeeP),
  Total: <b>{formatRupees(order.totalP)}</b>,
  'Cashback credited': rupeesIfAny(order.cashbackCreditedP),
  'Cashback taken back': rupeesIfAny(order.cashbackTakenBackP),
  Refunded: rupeesIfAny(order.refundedP),
});

export const Lines = ({ lines }) => (
  <ul className="rows">
    {lines.map(line => (
      <li key={line.productId}>
        <Pictured
          image={line.image}
          below={joinFacts(
            describeVariant(line),
            line.returnedQty > 0 && `${line.returnedQty} returned`,
          )}
        >
          {line.title}
        </Pictured>
        <b>
          {line.qty} × {formatRupees(line.priceP)}
        </b>
      </li>
    ))}
  </ul>
);
