import { formatAddress } from '../../rules/address.js';
import { formatRupees } from '../../rules/index.js';
import { startOfIstDay } from '../../rules/time.js';
import { fullTitle } from '../../rules/titles.js';
import { sendMail } from '../platform/outbox.js';

const WORDS = {
  en: {
    subject: number => `Your Potli order ${number} is confirmed`,
    greeting: name => `Thank you${name && `, ${name}`}.`,
    arriving: 'Arriving',
    to: 'To',
    delivery: 'Delivery',
    paid: 'Total paid',
    due: 'To pay on delivery',
    cashback: 'Cashback to your wallet after delivery',
    closing: 'Track or cancel it under Orders in the Potli app.',
  },
  hi: {
    subject: number => `आपका Potli ऑर्डर ${number} पक्का हो गया`,
    greeting: name => `धन्यवाद${name && `, ${name}`}।`,
    arriving: 'पहुँचेगा',
    to: 'पता',
    delivery: 'डिलीवरी',
    paid: 'कुल भुगतान',
    due: 'डिलीवरी पर देना है',
    cashback: 'डिलीवरी के बाद वॉलेट में कैशबैक',
    closing: 'इसे Potli ऐप में ऑर्डर पर जाकर ट्रैक या रद्द करें।',
  },
};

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

function confirmationText(order, { name, language }) {
  const words = WORDS[language];
  const paragraphs = [
    [words.greeting(name)],
    [
      `${words.arriving}: ${arrival(order, language)}`,
      `${words.to}: ${formatAddress(order.address)}`,
    ],
    [
      ...order.lines.map(describe),
      amount(words.delivery, order.deliveryFeeP),
      amount(order.payMethod === 'cod' ? words.due : words.paid, order.totalP),
      order.cashbackP > 0 && amount(words.cashback, order.cashbackP),
    ],
    [words.closing],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

export async function mailConfirmation(ctx, order) {
  const user = await ctx.db.one`
    select name, email, language from users where id = ${order.userId}`;
  if (user.email) {
    await sendMail(ctx, {
      to: user.email,
      subject: WORDS[user.language].subject(order.number),
      text: confirmationText(order, user),
    });
  }
}
