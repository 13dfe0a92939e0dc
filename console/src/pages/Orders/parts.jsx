import { formatRupees } from '@potli/rules';
import { reachedAt } from '@potli/rules/returns.js';
import { brandedTitle } from '@potli/rules/titles.js';
import { Field } from '../../components/Form.jsx';
import { Pictured } from '../../components/Picture.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Notice } from '../../components/States.jsx';
import { formatDay, formatHours, formatTime } from '../../utils/time.js';
import {
  DELIVERY_TYPES,
  describeVariant,
  formatCount,
  joinFacts,
  ORDER_STATES,
  rupeesIfAny,
} from '../../utils/words.js';
import './Orders.css';

/** A packer is sent an order without its payments. */
export const showsMoney = order => Boolean(order.payments);

export const countOrders = count =>
  `${formatCount(count)} ${count === 1 ? 'order' : 'orders'}`;

const lessIfAny = paise => paise > 0 && formatRupees(-paise);

export const OrderPill = ({ order }) => (
  <Pill
    words={ORDER_STATES}
    value={order.isPartlyRefunded ? 'partlyRefunded' : order.status}
  />
);

export const LatePill = ({ order }) =>
  order.isLate && <Pill words={ORDER_STATES} value="late" />;

export const RepackNotice = ({ order }) =>
  order.needsRepacking && (
    <Notice>
      Items were cancelled after this was picked. Take them out, and print its
      label again.
    </Notice>
  );

export const ReasonField = ({ isForStaff }) => (
  <Field
    as="textarea"
    name="reason"
    label="Reason"
    rows={3}
    hint={
      isForStaff
        ? 'For the action log. The shopper does not see it.'
        : 'The shopper sees this.'
    }
  />
);

export const speedOf = ({ deliveryType, slotStart, slotEnd }) =>
  slotStart ? formatHours(slotStart, slotEnd) : DELIVERY_TYPES[deliveryType];

export function arrivalOf(order) {
  const deliveredAt = reachedAt(order, 'delivered');
  return deliveredAt
    ? { Delivered: formatTime(deliveredAt) }
    : {
        Due: (
          <>
            {joinFacts(formatDay(order.deliveryDay), speedOf(order))}{' '}
            <LatePill order={order} />
          </>
        ),
      };
}

export const refundFactsOf = refund => ({
  Coupon: lessIfAny(refund.couponP),
  'Delivery fee': rupeesIfAny(refund.deliveryFeeP),
  'Cashback taken back': lessIfAny(refund.cashbackP),
  'Already refunded': lessIfAny(refund.alreadyRefundedP),
  Refund: <b>{formatRupees(refund.refundP)}</b>,
});

export const totalsOf = order => ({
  [`Coupon ${order.couponCode}`]: lessIfAny(order.couponP),
  'Delivery fee': rupeesIfAny(order.deliveryFeeP),
  Total: <b>{formatRupees(order.totalP)}</b>,
  'Paid before items were cancelled':
    order.paidP > order.totalP && formatRupees(order.paidP),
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
            line.guaranteedQty > 0 && `${line.guaranteedQty} refunded`,
          )}
        >
          {brandedTitle(line)}
        </Pictured>
        <b>
          {line.qty} × {formatRupees(line.priceP)}
        </b>
      </li>
    ))}
  </ul>
);
