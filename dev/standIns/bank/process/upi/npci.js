import {
  addSeconds,
  IST_OFFSET_S,
  istDay,
  MINUTE_S,
} from '../../../../../rules/time.js';

// Stated here afresh, not taken from rules/npci.js, so that a mistake there shows up.
const DAILY_LIMITS = {
  binding: 3,
  accountSearch: 25,
  balance: 50,
  complaintCheck: 3,
};
const MAX_STATUS_CHECKS = 3;
const FIRST_STATUS_CHECK_S = 90;
const FIRST_COMPLAINT_CHECK_S = 3 * MINUTE_S;
const GALLERY_LIMIT_P = 2000_00;

function isPeak(time) {
  const inIndia = addSeconds(time, IST_OFFSET_S);
  const hour = inIndia.getUTCHours() + inIndia.getUTCMinutes() / 60;
  return (hour >= 10 && hour < 13) || (hour >= 17 && hour < 21.5);
}

/** Counts Potli's calls against NPCI's rules since the bank started. Each method says whether one is allowed. */
export function openNpci({ clock }) {
  const uses = new Map();
  const calls = {};
  const breaches = [];

  function count(name, ...subject) {
    const key = [name, ...subject].join();
    calls[name] = (calls[name] ?? 0) + 1;
    return uses.set(key, (uses.get(key) ?? 0) + 1).get(key);
  }

  /** `rules` maps a complaint to whether it applies. */
  function judge(subject, rules) {
    const broken = Object.keys(rules).filter(rule => rules[rule]);
    breaches.push(...broken.map(rule => `${subject}: ${rule}.`));
    return broken.length === 0;
  }

  const allowsToday = (name, subject) =>
    judge(subject, {
      [`more than ${DAILY_LIMITS[name]} of ${name} in a day`]:
        count(name, subject, istDay(clock.now())) > DAILY_LIMITS[name],
    });

  const isSoonerThan = (seconds, since) =>
    clock.now() < addSeconds(since, seconds);

  return {
    allowsToday,
    standing: () => ({ calls, breaches }),

    allowsStatusCheck({ paymentId, sentAt }) {
      // A server may have heard of a move of the clock before the bank has, or a few minutes after.
      clock.reload();
      const now = clock.now();
      return judge(paymentId, {
        'more than three status checks':
          count('statusCheck', paymentId) > MAX_STATUS_CHECKS,
        'a status check within 90 seconds': isSoonerThan(
          FIRST_STATUS_CHECK_S,
          sentAt,
        ),
        'a status check in peak hours':
          isPeak(now) && isPeak(addSeconds(now, -15 * MINUTE_S)),
      });
    },

    allowsComplaintCheck: ({ complaintId, raisedAt }) =>
      allowsToday('complaintCheck', complaintId) &&
      judge(complaintId, {
        'a complaint checked within 3 minutes': isSoonerThan(
          FIRST_COMPLAINT_CHECK_S,
          raisedAt,
        ),
      }),

    allowsPayment: ({ id, via, amountP }, { verified }) =>
      judge(id, {
        'a link from another app paid someone who is not a verified shop':
          via === 'link' && !verified,
        'a QR code from the gallery paid over ₹2,000':
          via === 'gallery' && !verified && amountP > GALLERY_LIMIT_P,
      }),
  };
}
