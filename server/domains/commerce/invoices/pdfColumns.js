import { TAX_PARTS } from '../../../../rules/gst.js';
import { formatRupees, sumOf } from '../../../../rules/money.js';

const TAX_NAMES = {
  cgstP: 'CGST',
  sgstP: 'SGST',
  utgstP: 'UTGST',
  igstP: 'IGST',
};

const figure = paise => formatRupees(paise).replace('₹', '');

/** The columns of a document's table. One that would hold only zeros is left out. */
export function columnsOf({ lines, taxes }) {
  const parts = TAX_PARTS[taxes];
  const isInUse = field => lines.some(line => line[field]);
  const money = (title, field) => ({
    title: `${title}\n(₹)`,
    isFigure: true,
    cell: line => figure(line[field]),
    total: figure(sumOf(lines, line => line[field])),
  });
  const tax = part => ({
    ...money(TAX_NAMES[part], part),
    cell: line => `${figure(line[part])}\n${line.rateBp / parts.length / 100}%`,
  });
  return [
    { title: '#', isFigure: true, cell: (_line, place) => place + 1 },
    { title: 'Description', cell: line => line.title, total: 'Total' },
    isInUse('hsn') && { title: 'HSN', isFigure: true, cell: line => line.hsn },
    {
      title: 'Qty\n(Nos)',
      isFigure: true,
      cell: line => line.qty,
      total: sumOf(lines, line => line.qty),
    },
    { ...money('Price', 'priceP'), total: '' },
    isInUse('couponP') && money('Coupon', 'couponP'),
    isInUse('deliveryP') && money('Delivery', 'deliveryP'),
    isInUse('rateBp') && [money('Taxable', 'taxableP'), ...parts.map(tax)],
    money('Amount', 'amountP'),
  ]
    .flat()
    .filter(Boolean);
}
