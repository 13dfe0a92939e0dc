import { DELIVERY_STEPS, reachedAt } from '@potli/rules/returns.js';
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

export const isOnItsWay = ({ status }) =>
  DELIVERY_STEPS.includes(status) && status !== 'delivered';

const isPartlyRefunded = order =>
  order.status === 'refunded' && order.refundableP > 0;

export const lastReturnDay = order =>
  formatDate(addSeconds(order.returnsCloseAt, -1));

/** A StatusPill's props. */
export function pillOf(order) {
  const { tone, icon } = LOOKS[order.status];
  const label = isPartlyRefunded(order)
    ? t('partlyRefunded')
    : t(`status.${order.status}`);
  return { tone, icon, label };
}

export const promisedTime = ({ deliveryDay, slotStart, slotEnd }) =>
  slotStart
    ? `${formatDate(deliveryDay)}, ${formatTimeRange(slotStart, slotEnd)}`
    : formatDate(deliveryDay);

// The server's time, unless this is a copy saved some while ago.
const todayFor = order => istDay(Math.max(Date.now(), new Date(order.asOf)));

function arrival(order) {
  const { status, deliveryDay } = order;
  const today = todayFor(order);
  if (status === 'outForDelivery' || deliveryDay === today) {
    return t('arriving.today');
  }
  if (deliveryDay < today) {
    return t('arriving.late');
  }
  return deliveryDay === addDays(today, 1)
    ? t('arriving.tomorrow')
    : t('arriving.on', { date: formatDate(deliveryDay) });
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
