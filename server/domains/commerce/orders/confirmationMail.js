import { formatAddress } from '../../../../rules/address.js';
import { formatRupees } from '../../../../rules/index.js';
import { startOfIstDay } from '../../../../rules/time.js';
import { wholeName } from '../../../../rules/titles.js';
import { idList } from '../../../platform/database/index.js';
import { gathered } from '../../../platform/gathered.js';
import { sendMailNow } from '../../../platform/outbox.js';
import { orderColumns } from './queries.js';

const dateFormats = new Map();

// Making a format costs more than the rest of a mail.
function dateFormat(language, hour) {
  const key = `${language} ${hour}`;
  if (!dateFormats.has(key)) {
    const format = new Intl.DateTimeFormat(`${language}-IN`, {
      timeZone: 'Asia/Kolkata',
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      hour,
    });
    dateFormats.set(key, format);
  }
  return dateFormats.get(key);
}

const arrival = ({ deliveryDay, slotStart, slotEnd }, language) =>
  slotStart
    ? dateFormat(language, 'numeric').formatRange(slotStart, slotEnd)
    : dateFormat(language).format(startOfIstDay(deliveryDay));

const amount = (label, paise) => `${label}: ${formatRupees(paise)}`;

const describe = line =>
  amount(`${line.qty} × ${wholeName(line)}`, line.qty * line.priceP);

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

const orderWithShopper = gathered(
  ({ db }, ids) => db.many`
    select ${orderColumns}, json_build_object('name', u.name, 'email', u.email, 'language', u.language) as shopper
    from unnest(${idList(ids)}) with ordinality as asked (id, place),
      lateral (select * from orders where id = asked.id offset 0) o,
      lateral (select * from user_profiles where id = o.user_id offset 0) u
    order by place`,
);

/** A job, so that wording the mail can never undo the payment that placed the order. */
export async function mailConfirmation(ctx, { orderId }) {
  const order = await orderWithShopper(ctx, orderId);
  const { shopper } = order;
  if (shopper.email) {
    const t = ctx.wordingIn(shopper.language);
    await sendMailNow(ctx, {
      id: orderId,
      to: shopper.email,
      subject: t('orderMail.subject', { number: order.number }),
      text: confirmationText(t, order, shopper),
    });
  }
}
