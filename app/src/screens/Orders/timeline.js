import { isOnItsWay } from '@potli/rules/orderProgress.js';
import { DELIVERY_STEPS, RETURN_DAYS } from '@potli/rules/returns.js';
import { i18n } from '../../i18n';
import { formatMoment } from '../../utils/moment';
import { bankDoubtOf, expectedTime, LOOKS, statusLabelOf } from './progress';

const t = i18n.getFixedT(null, 'orders');

function detailOf(order, status) {
  if (status === 'placed' && order.payMethod === 'cod') {
    return t('step.placedForCash');
  }
  if (status === 'cancelled' && order.deliveryFailure) {
    return t('step.deliveryFailed', { reason: order.deliveryFailure });
  }
  if (status === 'cancelled' && order.paidP === 0) {
    const doubt = bankDoubtOf(order);
    return doubt ? t(`bank.${doubt}.advice`) : t('step.cancelledUnpaid');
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
    title: isLatest ? statusLabelOf(order) : t(`status.${status}`),
    detail: detailOf(order, status),
    icon: state === 'current' ? icon : undefined,
    time,
    state,
  };
}

function stepsToCome(order) {
  const details = {
    outForDelivery: expectedTime(order),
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
