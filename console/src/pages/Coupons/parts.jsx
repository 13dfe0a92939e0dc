import { formatRupees } from '@potli/rules';
import { Pill } from '../../components/Pill.jsx';
import { formatCount } from '../../utils/words.js';

const STATES = {
  upcoming: ['Upcoming'],
  running: ['Running', 'positive'],
  usedUp: ['Used up', 'caution'],
  ended: ['Ended'],
};

export const CouponState = ({ coupon }) => (
  <Pill words={STATES} value={coupon.state} />
);

export function describeValue({ percent, maxOffP, amountP }) {
  if (percent) {
    return `${percent}% off${maxOffP ? `, up to ${formatRupees(maxOffP)}` : ''}`;
  }
  return amountP ? `${formatRupees(amountP)} off` : 'Free delivery';
}

export const describeUses = ({ uses, maxUses }) =>
  maxUses === null
    ? formatCount(uses)
    : `${formatCount(uses)} of ${formatCount(maxUses)}`;
