import { unitsIn } from '../../../../../rules/cart.js';
import { startOfIstDay } from '../../../../../rules/time.js';
import { wholeName } from '../../../../../rules/titles.js';
import {
  drawTable,
  printEach,
  printedDate,
  QUIET,
  write,
} from '../../printing/index.js';

function totalsBySku(lines) {
  const totals = new Map();
  for (const line of lines) {
    const qty = line.qty + (totals.get(line.productId)?.qty ?? 0);
    totals.set(line.productId, { ...line, qty });
  }
  return [...totals.values()].sort((a, b) =>
    a.sku.localeCompare(b.sku, 'en', { numeric: true }),
  );
}

const GOODS = [
  { title: 'SKU', width: 120, cell: line => line.sku },
  { title: 'Item', cell: wholeName },
  { title: 'Units', isFigure: true, cell: line => line.qty },
  { title: 'Done', width: 40, cell: () => '' },
];

const ORDER = [
  { title: 'Order', width: 68, cell: ({ opens }) => opens?.number },
  {
    title: 'Due',
    width: 68,
    cell: ({ opens }) => opens && printedDate(startOfIstDay(opens.deliveryDay)),
  },
];

/** What to fetch from the shelves for all of `orders`, and then what goes into each parcel. */
export function printPickList(orders, now) {
  const lines = orders.flatMap(order =>
    order.lines.map((line, place) => ({
      ...line,
      opens: place === 0 ? order : null,
    })),
  );
  const summary = `Orders: ${orders.length} · Units: ${unitsIn(lines)} · ${printedDate(now)}`;
  const lists = [
    { title: 'Pick list', columns: GOODS, items: totalsBySku(lines) },
    { title: 'Packing list', columns: [...ORDER, ...GOODS], items: lines },
  ];
  return printEach(lists, {
    title: 'Pick list',
    footerOf: list => list.title,
    draw(pdf, list) {
      write(pdf, list.title, { size: 20, isBold: true });
      write(pdf, summary, { color: QUIET, paragraphGap: 10 });
      return drawTable(pdf, list);
    },
  });
}
