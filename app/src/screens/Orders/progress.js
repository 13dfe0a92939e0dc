import { expectedDay, isLate, isOnItsWay } from '@potli/rules/orderProgress.js';
import { STAGES } from '@potli/rules/paymentStages.js';
import { reachedAt } from '@potli/rules/returns.js';
import { addDays, addSeconds, istDay } from '@potli/rules/time.js';
import { i18n } from '../../i18n';
import { formatDate, formatTimeRange } from '../../utils/dates';

const t = i18n.getFixedT(null, 'orders');

export const LOOKS = {
  awaitingPayment: { tone: 'caution', icon: 'clock-outline', state: 'pending' },
  placed: { tone: 'positive', icon: 'check', state: 'current' },
  packed: {
    tone: 'positive',
    icon: 'package-variant-closed',
    state: 'current',
  },
  shipped: { tone: 'positive', icon: 'truck-fast-outline', state: 'current' },
  outForDelivery: { tone: 'positive', icon: 'moped-outline', state: 'current' },
  delivered: { tone: 'positive', icon: 'check-all', state: 'done' },
  cancelled: { tone: 'negative', icon: 'close', state: 'failed' },
  returnRequested: {
    tone: 'caution',
    icon: 'arrow-u-left-top',
    state: 'pending',
  },
  returned: { tone: 'caution', icon: 'package-down', state: 'current' },
  refunded: { tone: 'neutral', icon: 'cash-refund', state: 'done' },
};

// The server's time, unless this is a copy saved some while ago.
const nowFor = order => new Date(Math.max(Date.now(), new Date(order.asOf)));

export const lastReturnDay = order =>
  formatDate(addSeconds(order.returnsCloseAt, -1));

/** For an order that was not placed though money may have left: pending, timedOut or returning. */
export function bankDoubtOf({ placedAt, payments }) {
  const doubts = payments.map(({ stage }) =>
    STAGES[stage].money === 'returning' ? 'returning' : stage,
  );
  return placedAt
    ? undefined
    : ['pending', 'timedOut', 'returning'].find(each => doubts.includes(each));
}

export function statusLabelOf(order) {
  const doubt = order.status === 'awaitingPayment' && bankDoubtOf(order);
  if (doubt) {
    return t(`bank.${doubt}.status`);
  }
  return order.isPartlyRefunded
    ? t('partlyRefunded')
    : t(`status.${order.status}`);
}

/** A StatusPill's props. */
export function pillOf(order) {
  const { tone, icon } = LOOKS[order.status];
  return {
    tone: isLate(order, nowFor(order)) ? 'caution' : tone,
    icon,
    label: statusLabelOf(order),
  };
}

const promisedTime = ({ deliveryDay, slotStart, slotEnd }) =>
  slotStart
    ? `${formatDate(deliveryDay)}, ${formatTimeRange(slotStart, slotEnd)}`
    : formatDate(deliveryDay);

/** The one date to show for an order on its way. */
export function expectedTime(order) {
  const day = expectedDay(order, nowFor(order));
  if (!day) {
    return t('arriving.wasDue', { time: promisedTime(order) });
  }
  const isAsPromised =
    day === order.deliveryDay && !isLate(order, nowFor(order));
  return isAsPromised ? promisedTime(order) : formatDate(day);
}

function arrival(order) {
  const now = nowFor(order);
  const day = expectedDay(order, now);
  if (!day) {
    return t('arriving.late');
  }
  const nearDays = {
    [istDay(now)]: t('arriving.today'),
    [addDays(istDay(now), 1)]: t('arriving.tomorrow'),
  };
  return nearDays[day] ?? t('arriving.on', { date: formatDate(day) });
}

export function headlineOf(order) {
  if (isOnItsWay(order)) {
    return arrival(order);
  }
  const { status, refundedP, refunds } = order;
  if (status === 'cancelled' && !order.placedAt) {
    return t('headline.neverPlaced');
  }
  if (status === 'refunded' && refunds.some(({ landedAt }) => !landedAt)) {
    return t('headline.refunding', { refundedP });
  }
  return t(`headline.${status}`, {
    refundedP,
    date: formatDate(reachedAt(order, status)),
  });
}
