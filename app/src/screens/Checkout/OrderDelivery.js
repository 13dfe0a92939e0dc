import { Card } from '../../components';
import { AddressRow } from './AddressRow';
import { ArrivalRow } from './ArrivalRow';

/** Where and when an order that has been made will arrive. */
export function OrderDelivery({ order }) {
  const { deliveryType: type, deliveryDay: day, deliveryFeeP: feeP } = order;
  const { slotStart: start, slotEnd: end } = order;
  return (
    <Card divided paper>
      <AddressRow address={order.address} />
      <ArrivalRow option={{ type, day, feeP }} slot={start && { start, end }} />
    </Card>
  );
}
