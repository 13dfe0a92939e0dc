import { decimalFromPaise, sumOf } from '../../../../../rules/money.js';
import { addDays, istDay } from '../../../../../rules/time.js';
import { shorten } from '../../adapters/shortIds.js';
import { isOrder, orderIdOf } from './orders.js';

const PAGE_SIZE = 500;
const FEE_PER_CENT = 2;
const GST_PER_CENT = 18;

// The calendar days that make two working days, from Sunday to Saturday.
const DAYS_TO_SETTLE = [2, 2, 2, 2, 4, 4, 3];

const settlingDay = time =>
  addDays(istDay(time), DAYS_TO_SETTLE[new Date(istDay(time)).getUTCDay()]);

const share = (amountP, perCent) => Math.round((amountP * perCent) / 100);

/** A debit that failed before it was captured never reaches the shop. */
function linesOf(order) {
  if (!isOrder(order) || !(order.capturedAt || order.state === 'success')) {
    return [];
  }
  return order.postings.map(({ amountP, at, kind }, place) => {
    const day = settlingDay(order.capturedAt > at ? order.capturedAt : at);
    const feeP = share(Math.max(-amountP, 0), FEE_PER_CENT);
    const typeOfDebit = kind === 'chargeback' ? 'dispute' : 'refund';
    return {
      id: `${orderIdOf(order)}-${place}`,
      type: amountP < 0 ? 'capture' : typeOfDebit,
      receipt: shorten(order.paymentId),
      grossP: -amountP,
      feeP,
      taxP: share(feeP, GST_PER_CENT),
      day,
      utr: `TMRAN${day.replaceAll('-', '')}`,
    };
  });
}

const lineOnWire = ({ grossP, feeP, taxP, ...line }) => ({
  ...line,
  credit: decimalFromPaise(Math.max(grossP, 0)),
  debit: decimalFromPaise(Math.max(-grossP, 0)),
  fee: decimalFromPaise(feeP + taxP),
  tax: decimalFromPaise(taxP),
});

/** The gateway pays the shop once a working day, less its fees, their GST, refunds and chargebacks. */
export function openSettlements({ books, clock }) {
  let drawnUp = {};

  // Nothing that happens today changes a settlement up to today's.
  function linesByDay() {
    const today = istDay(clock.now());
    if (drawnUp.today !== today) {
      drawnUp = { today, days: {} };
      for (const line of books.values().flatMap(linesOf)) {
        if (line.day <= today) {
          (drawnUp.days[line.day] ??= []).push(line);
        }
      }
    }
    return drawnUp.days;
  }

  return {
    page({ date, skip }) {
      const rest = (linesByDay()[date] ?? []).slice(Number(skip));
      return {
        items: rest.slice(0, PAGE_SIZE).map(lineOnWire),
        more: rest.length > PAGE_SIZE,
      };
    },

    /** The shop's own bank statement. */
    deposits: () =>
      Object.entries(linesByDay()).map(([day, lines]) => ({
        day,
        utr: lines[0].utr,
        amountP: sumOf(lines, ({ grossP, feeP, taxP }) => grossP - feeP - taxP),
      })),
  };
}
