import { unitsIn } from '../../../../../rules/cart.js';
import { formatRupees } from '../../../../../rules/money.js';
import { startOfIstDay } from '../../../../../rules/time.js';
import {
  drawBarcode,
  frameOf,
  heightOf,
  printEach,
  printedDate,
  rule,
  write,
} from '../../printing/index.js';

const FOUR_BY_SIX_INCHES = [288, 432];
const FOOT_HEIGHT = 122;
const ADDRESS_SIZES = [13, 11, 9, 8, 7];

const HOURS = new Intl.DateTimeFormat('en-IN', {
  timeZone: 'Asia/Kolkata',
  hour: 'numeric',
});

function dueOf({ deliveryDay, slotStart, slotEnd }) {
  const day = printedDate(startOfIstDay(deliveryDay));
  return slotStart
    ? `${day}, ${HOURS.formatRange(slotStart, slotEnd)}`.replace(/\s/g, ' ')
    : day;
}

/** In the largest type at which the whole address fits. */
function drawAddress(pdf, address, height) {
  const { name, phone, line1, line2, city, state, pincode } = address;
  const parts = [
    [name, true],
    [[line1, line2].filter(Boolean).join(', '), false],
    [`${city}, ${state} ${pincode}`, true],
    [`Phone ${phone}`, false],
  ];
  const whole = parts.map(([text]) => text).join('\n');
  const size =
    ADDRESS_SIZES.find(
      each => heightOf(pdf, whole, { size: each, isBold: true }) <= height,
    ) ?? 6;
  parts.forEach(([text, isBold]) => write(pdf, text, { size, isBold }));
}

async function drawLabel(pdf, order, seller) {
  const { courier, trackingNumber, payMethod, totalP } = order;
  const banner = {
    size: 14,
    isBold: true,
    align: 'center',
    height: 22,
    ellipsis: true,
  };
  const { bottom } = frameOf(pdf);
  write(
    pdf,
    payMethod === 'cod' ? `COLLECT CASH ${formatRupees(totalP)}` : 'PREPAID',
    banner,
  );
  rule(pdf, 4);
  if (courier) {
    write(pdf, courier, { ...banner, size: 10, height: 16 });
    pdf.y += 3;
  }
  if (trackingNumber) {
    await drawBarcode(pdf, trackingNumber, 48);
  }
  if (courier || trackingNumber) {
    rule(pdf, 4);
  }
  write(pdf, 'Deliver to', { size: 7 });
  drawAddress(pdf, order.address, bottom - FOOT_HEIGHT - pdf.y);

  pdf.y = bottom - FOOT_HEIGHT;
  rule(pdf, 6);
  await drawBarcode(pdf, order.number, 36);
  write(pdf, `Units: ${unitsIn(order.lines)} · Due ${dueOf(order)}`, {
    size: 8,
    align: 'center',
  });
  const sender = [seller.name, seller.address].filter(Boolean).join(', ');
  if (sender) {
    rule(pdf, 3);
    write(pdf, `If undelivered, return to ${sender}`, {
      size: 7,
      height: bottom - pdf.y,
      ellipsis: true,
    });
  }
}

/** A parcel label for each order. */
export const printLabels = (orders, seller) =>
  printEach(orders, {
    title: 'Labels',
    size: FOUR_BY_SIX_INCHES,
    margin: 12,
    draw: (pdf, order) => drawLabel(pdf, order, seller),
  });
