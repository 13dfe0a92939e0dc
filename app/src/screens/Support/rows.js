import { formatRupees } from '@potli/rules';
import { i18n } from '../../i18n';
import { formatDay } from '../../utils/dates';

// Each gives the props of the ListRow that stands for it.

const t = i18n.getFixedT(null, 'support');

export const ICONS = {
  order: 'package-variant-closed',
  payment: 'currency-inr',
  other: 'message-text-outline',
};

export const orderRow = ({ number, lines, createdAt }) => ({
  icon: ICONS.order,
  title: lines.map(line => line.title).join(' · '),
  subtitle: `${number} · ${formatDay(createdAt)}`,
  numberOfLines: 1,
});

export const paymentRow = ({ title, amountP, createdAt }) => ({
  icon: ICONS.payment,
  title,
  subtitle: `${formatRupees(amountP)} · ${formatDay(createdAt)}`,
  numberOfLines: 1,
});

export function ticketRow({ orderId, paymentId, about }) {
  if (orderId) {
    return {
      icon: ICONS.order,
      title: t('orders:numbered', { number: about }),
    };
  }
  return paymentId
    ? { icon: ICONS.payment, title: about }
    : { icon: ICONS.other, title: t('general') };
}
