import { formatRupees, sumOf } from '@potli/rules/money.js';
import { formatWeekday } from '../../utils/time.js';
import { formatCount, joinFacts } from '../../utils/words.js';
import { formatShare, Panel, Rupees } from './parts.jsx';

/** `by` is a fraction. With nothing to compare with, it is not a finite one. */
const Change = ({ by, unit = '%' }) =>
  Number.isFinite(by) &&
  by !== 0 && (
    <span className={`pill ${by > 0 ? 'positive' : 'caution'}`}>
      <span role="img" aria-label={by > 0 ? 'Up' : 'Down'}>
        {by > 0 ? '↑' : '↓'}
      </span>{' '}
      {Math.abs(100 * by).toFixed(1)}
      {unit}
    </span>
  );

const Headline = ({ title, change, below, isLeading, children }) => (
  <Panel
    title={title}
    note={change}
    look={isLeading ? 'headline leading' : 'headline'}
  >
    <strong>{children}</strong>
    <small>{below}</small>
  </Panel>
);

function successOf({ payments }) {
  const attempts = sumOf(payments, method => method.attempts);
  const successes = sumOf(payments, method => method.successes);
  return { attempts, successes, share: successes / attempts };
}

export function Headlines({ at, today, weekAgo }) {
  const then = `last ${formatWeekday(at)}`;
  const [paid, paidThen] = [today, weekAgo].map(successOf);
  return (
    <>
      <Headline
        isLeading
        title="Today’s sales"
        change={<Change by={today.salesP / weekAgo.salesP - 1} />}
        below={`${formatRupees(weekAgo.salesP)} by this time ${then}`}
      >
        <Rupees paise={today.salesP} />
      </Headline>
      <Headline
        title="Orders today"
        change={<Change by={today.orders / weekAgo.orders - 1} />}
        below={`${formatCount(weekAgo.orders)} by this time ${then}`}
      >
        {formatCount(today.orders)}
      </Headline>
      <Headline
        title="Payment success rate"
        change={<Change by={paid.share - paidThen.share} unit=" points" />}
        below={joinFacts(
          `${formatCount(paid.successes)} of ${formatCount(paid.attempts)} online payments`,
          paidThen.attempts > 0 && `${formatShare(paidThen.share, 1)} ${then}`,
        )}
      >
        {paid.attempts > 0 ? formatShare(paid.share, 1) : 'None yet'}
      </Headline>
    </>
  );
}
