import { cityOf } from '../../rules/airports.js';
import { journeyOf, routeName } from '../../rules/flights.js';
import { formatRupees } from '../../rules/index.js';
import { sendMail } from '../platform/outbox.js';

const WORDS = {
  en: {
    subject: 'Your ticket',
    economy: 'Economy',
    business: 'Business',
    departs: 'Departs',
    arrives: 'Arrives',
    travellers: 'Travellers',
    fare: 'Fare paid',
    fee: 'The airline’s cancellation fee',
    closing:
      'Each traveller needs a photo ID. See or cancel this booking under Trips in the Potli app.',
  },
  hi: {
    subject: 'आपका टिकट',
    economy: 'इकॉनमी',
    business: 'बिज़नेस',
    departs: 'प्रस्थान',
    arrives: 'आगमन',
    travellers: 'यात्री',
    fare: 'दिया गया किराया',
    fee: 'रद्द करने पर एयरलाइन का शुल्क',
    closing:
      'हर यात्री के पास फ़ोटो पहचान पत्र होना चाहिए। यह बुकिंग पोटली ऐप में “यात्राएँ” पर जाकर देखें या रद्द करें।',
  },
};

function ticketText({ partnerRef, details }, language) {
  const words = WORDS[language];
  const times = new Intl.DateTimeFormat(`${language}-IN`, {
    timeZone: 'Asia/Kolkata',
    dateStyle: 'full',
    timeStyle: 'short',
  });
  const stop = (label, code, time) =>
    `${label}: ${cityOf(code, language)} (${code}), ${times.format(new Date(time))}`;
  const paragraphs = [
    [`PNR: ${partnerRef}`],
    ...details.segments.map(({ flightNo, from, to, depart, arrive }) => [
      `${details.airline} ${flightNo}, ${words[details.cabin]}`,
      stop(words.departs, from, depart),
      stop(words.arrives, to, arrive),
    ]),
    [
      `${words.travellers}:`,
      ...details.passengers.map(({ name, age }) => `${name} (${age})`),
    ],
    [
      `${words.fare}: ${formatRupees(details.fareP)}`,
      `${words.fee}: ${formatRupees(details.cancelFeeP)}`,
    ],
    [words.closing],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

export async function mailTicket(ctx, booking) {
  const { userId, partnerRef, details } = booking;
  if (!details.email) {
    return;
  }
  const { language } = await ctx.db.one`
    select language from users where id = ${userId}`;
  const route = routeName(journeyOf(details), language);
  await sendMail(ctx, {
    to: details.email,
    subject: `${WORDS[language].subject}: ${route}, PNR ${partnerRef}`,
    text: ticketText(booking, language),
  });
}
