const squashed = text => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

function meaningsOf(table) {
  const meanings = new Map(
    Object.entries(table).flatMap(([meaning, words]) =>
      words.split(', ').map(word => [squashed(word), meaning]),
    ),
  );
  return text => meanings.get(squashed(text));
}

const columnCalled = meaningsOf({
  order:
    'order, reference, ref, order reference, order ref, client order, channel order, customer reference',
  trackingNumber:
    'tracking, awb, waybill, air waybill, consignment, docket, article, lr',
  courier:
    'courier, courier name, courier company, courier partner, carrier, carrier name',
  status:
    'status, current status, shipment status, delivery status, order status, tracking status',
});

/** The field that a column of a courier's file holds, if any. */
export const columnMeant = name =>
  columnCalled(squashed(name).replace(/(number|num|no|id|code)?\d?$/, ''));

/** A parcel that is only booked or waiting for pickup is still `packed`. */
export const statusMeant = meaningsOf({
  packed:
    'placed, packed, new, booked, manifested, ready to ship, awb assigned, pickup scheduled, pickup pending, out for pickup, not picked',
  shipped:
    'shipped, dispatched, picked up, picked, in transit, reached at destination hub, reached destination',
  outForDelivery: 'out for delivery, ofd',
  delivered: 'delivered, item delivered, shipment delivered',
});

export const isFailure = status =>
  /^(rto|return|undelivered|notdelivered|cancel|lost|damaged|refused)|failed/.test(
    squashed(status),
  );
