import {
  DELIVERY_STEPS,
  reachedAt,
  RETURN_DAYS,
} from '@potli/rules/returns.js';
import { addDays, addSeconds, istDay } from '@potli/rules/time.js';
import { i18n } from '../../i18n';
import { formatDate, formatTimeRange } from '../../utils/dates';
import { formatMoment } from '../../utils/moment';

const t = i18n.getFixedT(null, 'orders');

const LOOKS = {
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

function detailOf(order, status) {
  if (status === 'placed' && order.payMethod === 'cod') {
    return t('step.placedForCash');
  }
  if (status === 'cancelled' && order.deliveryFailure) {
    return t('step.deliveryFailed', { reason: order.deliveryFailure });
  }
  if (status === 'cancelled' && order.paidP === 0) {
    return t('step.cancelledUnpaid');
  }
  return t(`step.${status}`);
}

function pastStep(order, { status, at }, before, isLatest) {
  const time = formatMoment(at);
  if (before?.status === 'returnRequested' && status !== 'returned') {
    return { title: t('returns.rejected'), time, state: 'failed' };
  }
  const { state, icon } = isLatest ? LOOKS[status] : { state: 'done' };
  return {
    title: t(`status.${status}`),
    detail: detailOf(order, status),
    icon: state === 'current' ? icon : undefined,
    time,
    state,
  };
}

function stepsToCome(order) {
  const details = {
    outForDelivery: t('step.expected', { time: promisedTime(order) }),
    delivered: t('step.returnsStayOpen', { days: RETURN_DAYS }),
  };
  return DELIVERY_STEPS.slice(DELIVERY_STEPS.indexOf(order.status) + 1).map(
    status => ({
      title: t(`status.${status}`),
      detail: details[status],
      state: 'upcoming',
    }),
  );
}

/** A Timeline's steps: all that has happened, and what is left of the way to the door. */
export function timelineOf(order) {
  const history = order.statusHistory.filter(
    ({ status }) => status !== 'awaitingPayment' || status === order.status,
  );
  const past = history.map((entry, index) =>
    pastStep(order, entry, history[index - 1], index === history.length - 1),
  );
  return isOnItsWay(order) ? [...past, ...stepsToCome(order)] : past;
}
