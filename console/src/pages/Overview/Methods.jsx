import { formatRupees, sumOf } from '@potli/rules/money.js';
import { METHODS } from '@potli/rules/payMethods.js';
import { formatCount } from '../../utils/words.js';
import { formatShare, Lines, Panel } from './parts.jsx';

const Share = ({ method, share, children }) => (
  <li className="share">
    <span>{METHODS[method].label}</span>
    <span>{children}</span>
    <b>{formatShare(share)}</b>
    <div>
      <div style={{ width: formatShare(share, 1) }} />
    </div>
  </li>
);

export function SalesByMethod({ methods }) {
  const totalP = sumOf(methods, ({ salesP }) => salesP);
  return (
    <Panel title="Today’s sales by method">
      <Lines empty="No orders yet today.">
        {methods.map(({ method, salesP }) => (
          <Share key={method} method={method} share={salesP / totalP}>
            {formatRupees(salesP)}
          </Share>
        ))}
      </Lines>
    </Panel>
  );
}

export const SuccessByMethod = ({ payments }) => (
  <Panel title="Today’s payment success by method" look="across">
    <Lines empty="No online payments yet today.">
      {payments.map(({ method, attempts, successes }) => (
        <Share key={method} method={method} share={successes / attempts}>
          {formatCount(successes)} of {formatCount(attempts)}
        </Share>
      ))}
    </Lines>
  </Panel>
);
