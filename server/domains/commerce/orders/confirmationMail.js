import { formatAddress } from '../../../../rules/address.js';
import { formatRupees } from '../../../../rules/index.js';
import { startOfIstDay } from '../../../../rules/time.js';
import { fullTitle } from '../../../../rules/titles.js';
import { sendMail } from '../../../platform/outbox.js';
import { getUser } from '../../identity/index.js';
import { getOrder } from './queries.js';

function arrival({ deliveryDay, slotStart, slotEnd }, language) {
  const dates = new Intl.DateTimeFormat(`${language}-IN`, {
    timeZone: 'Asia/Kolkata',
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    ...(slotStart && { hour: 'numeric' }),
  });
  return slotStart
    ? dates.formatRange(slotStart, slotEnd)
    : dates.format(startOfIstDay(deliveryDay));
}

const amount = (label, paise) => `${label}: ${formatRupees(paise)}`;

const describe = ({ qty, title, options, priceP }) =>
  amount(`${qty} × ${fullTitle({ title, options })}`, qty * priceP);

function confirmationText(t, order, { name, language }) {
  const paragraphs = [
    [t(name ? 'orderMail.thanksByName' : 'orderMail.thanks', { name })],
    [
      `${t('orderMail.arriving')}: ${arrival(order, language)}`,
      `${t('orderMail.to')}: ${formatAddress(order.address)}`,
    ],
    [
      ...order.lines.map(describe),
      order.couponP > 0 &&
        amount(
          t('orderMail.coupon', { code: order.couponCode }),
          -order.couponP,
        ),
      amount(t('orderMail.delivery'), order.deliveryFeeP),
      amount(
        order.payMethod === 'cod' ? t('orderMail.due') : t('orderMail.paid'),
        order.totalP,
      ),
      order.cashbackP > 0 && amount(t('orderMail.cashback'), order.cashbackP),
    ],
    [t('orderMail.closing')],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

/** A job, so that wording the mail can never undo the payment that placed the order. */
export async function mailConfirmation(ctx, { userId, orderId }) {
  const user = await getUser(ctx, userId);
  if (user.email) {
    const order = await getOrder(ctx, userId, orderId);
    const t = ctx.wordingIn(user.language);
    await sendMail(ctx, {
      id: orderId,
      to: user.email,
      subject: t('orderMail.subject', { number: order.number }),
      text: confirmationText(t, order, user),
    });
  }
}
