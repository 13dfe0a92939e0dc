import { decimalFromPaise } from '../../../../rules/money.js';
import { PURPOSES } from '../../../../rules/paymentPurposes.js';
import { addSeconds, IST_OFFSET_S } from '../../../../rules/time.js';
import { csvLines } from '../../../platform/tables/index.js';
import { titleIn } from '../payments/index.js';
import { listTransactions } from './history.js';
import { hasLabel } from './search.js';

const ROWS_AT_ONCE = 500;
// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

const label = (t, name) => t(`history.labels.${name}`);
const inIndia = time => addSeconds(time, IST_OFFSET_S).toISOString();
const rupeesIf = (applies, paise) => (applies ? decimalFromPaise(paise) : '');

function typeOf({ kind, purpose }, t) {
  const name = kind === 'payment' ? purpose : kind;
  if (name === 'transfer') {
    return t('history.transfer');
  }
  return hasLabel(name) ? label(t, name) : PURPOSES[name].label;
}

function methodOf({ method, walletP }, t) {
  const methods = new Set([...(walletP > 0 ? ['wallet'] : []), method]);
  return [...methods].map(name => label(t, name)).join(' + ');
}

function statusOf({ status, stage }, t) {
  if (status === 'success') {
    return t('history.success');
  }
  return label(t, stage === 'timedOut' ? stage : status);
}

const COLUMNS = {
  date: row => inIndia(row.createdAt).slice(0, 10),
  time: row => inIndia(row.createdAt).slice(11, 16),
  type: typeOf,
  details: row => row.title,
  vpa: row => row.vpa,
  note: row => row.note,
  method: methodOf,
  status: statusOf,
  ref: row => row.ref,
  amount: row => decimalFromPaise(row.amountP),
  in: row => rupeesIf(row.isCounted && row.kind !== 'payment', row.amountP),
  out: row => rupeesIf(row.isCounted && row.kind === 'payment', row.amountP),
};

/** The CSV text of a user's transactions in `{from, to}`, newest first, a piece at a time. */
export async function* writeStatement(ctx, user, period) {
  const t = ctx.wordingIn(user.language);
  const headings = Object.keys(COLUMNS).map(name =>
    t(`history.columns.${name}`),
  );
  yield BYTE_ORDER_MARK + csvLines([headings]);
  let cursor;
  do {
    const rows = await listTransactions(
      ctx,
      user.id,
      { ...period, cursor },
      ROWS_AT_ONCE,
    );
    yield csvLines(
      rows
        .map(row => ({ ...row, title: titleIn(ctx, user.language, row) }))
        .map(row => Object.values(COLUMNS).map(cell => cell(row, t))),
    );
    cursor = rows[ROWS_AT_ONCE - 1]?.id;
  } while (cursor);
}
