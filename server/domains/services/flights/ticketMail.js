import { cityOf } from '../../../../rules/airports.js';
import { journeyOf, routeName } from '../../../../rules/flights.js';
import { formatRupees } from '../../../../rules/index.js';
import { sendMail } from '../../../platform/outbox.js';
import { askToConfirmOnce, getUser } from '../../identity/index.js';

function ticketText(t, { partnerRef, details }, language) {
  const cabin = t(`ticketMail.${details.cabin}`);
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
      `${details.airline} ${flightNo}, ${cabin}`,
      stop(t('ticketMail.departs'), from, depart),
      stop(t('ticketMail.arrives'), to, arrive),
    ]),
    [
      `${t('ticketMail.travellers', { count: details.passengers.length })}:`,
      ...details.passengers.map(({ name, age }) => `${name} (${age})`),
    ],
    [
      `${t('ticketMail.fare')}: ${formatRupees(details.fareP)}`,
      `${t('ticketMail.fee')}: ${formatRupees(details.cancelFeeP)}`,
    ],
    [t('ticketMail.closing')],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

/** Every mail about a booking goes to the address that was given for its ticket, once that is confirmed. */
const mailing = write => async (ctx, booking) => {
  const { userId, partnerRef: pnr, refundP, details } = booking;
  const user = await getUser(ctx, userId);
  if (!details.email || !(await askToConfirmOnce(ctx, user, details.email))) {
    return;
  }
  const { language } = user;
  const route = routeName(journeyOf(details), language);
  const t = ctx.wordingIn(language);
  await sendMail(ctx, {
    to: details.email,
    ...write(t, { route, pnr, refundP }, booking, language),
  });
};

export const mailTicket = mailing((t, facts, booking, language) => ({
  subject: t('ticketMail.subject', facts),
  text: ticketText(t, booking, language),
}));

export const mailCancellation = mailing((t, facts) => ({
  subject: t('cancellationMail.subject', facts),
  text: t('cancellationMail.text', facts),
}));
