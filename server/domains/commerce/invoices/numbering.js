import { istDay } from '../../../../rules/time.js';

const PREFIXES = { invoice: 'P', creditNote: 'C' };
const SERIAL_DIGITS = 7;

/** `26-27` for any moment from April 2026 to March 2027 in India. */
function financialYearOf(time) {
  const [year, month] = istDay(time).split('-').map(Number);
  const first = month >= 4 ? year : year - 1;
  return [first, first + 1].map(each => String(each).slice(2)).join('-');
}

/**
 * Takes the next number of this year's series. Its row stays locked until the transaction ends,
 * so a rollback gives the number back. Dates never run backwards within a series.
 */
export async function takeNumber({ db, clock }, kind) {
  const now = clock.now();
  const series = `${PREFIXES[kind]}/${financialYearOf(now)}`;
  const { serial, issuedAt } = await db.one`
    insert into invoice_series as old (series, last_serial, last_issued_at) values (${series}, 1, ${now})
    on conflict (series) do update set last_serial = old.last_serial + 1,
      last_issued_at = greatest(old.last_issued_at, excluded.last_issued_at)
    returning last_serial as serial, last_issued_at as issued_at`;
  const number = `${series}/${String(serial).padStart(SERIAL_DIGITS, '0')}`;
  return { series, serial, number, issuedAt };
}
