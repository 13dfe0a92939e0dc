import { DAY_S, HOUR_S, istDay, MINUTE_S } from '@potli/rules/time.js';
import { isOffSale } from './availability';
import { formatDate, formatTime } from './dates';

const hasPassed = (time, now) => new Date(time) <= now;

/** Where a product's deal stands for this shopper at `now`. */
export function dealStage(product, isMember, now) {
  const { deal, stock } = product;
  if (hasPassed(deal.endsAt, now)) {
    return 'ended';
  }
  if (isOffSale(product)) {
    return 'offSale';
  }
  if (deal.left === 0 || stock === 0) {
    return 'soldOut';
  }
  if (deal.leftForYou === 0) {
    return 'limitReached';
  }
  if (hasPassed(deal.startsAt, now)) {
    return 'open';
  }
  if (hasPassed(deal.membersFrom, now)) {
    return isMember ? 'early' : 'membersOnly';
  }
  return isMember ? 'upcomingForMember' : 'upcoming';
}

/** The countdown to show: to the shopper's own opening time, then to the end. */
export function dealCountdown(deal, isMember, now) {
  const opensAt = isMember ? deal.membersFrom : deal.startsAt;
  const isOpen = hasPassed(opensAt, now);
  const leftMs = new Date(isOpen ? deal.endsAt : opensAt) - now;
  return { isOpen, leftS: Math.max(0, Math.ceil(leftMs / 1000)) };
}

/** Splits seconds into their parts, and names the `largest` that is not zero. */
export function timeParts(totalS) {
  const parts = {
    days: Math.floor(totalS / DAY_S),
    hours: Math.floor((totalS % DAY_S) / HOUR_S),
    minutes: Math.floor((totalS % HOUR_S) / MINUTE_S),
    seconds: totalS % MINUTE_S,
  };
  const largest = ['days', 'hours'].find(part => parts[part] > 0) ?? 'minutes';
  return { ...parts, largest };
}

/** When a deal opens or ends, with its day unless that is today. */
export const dealTime = (time, now) =>
  istDay(new Date(time)) === istDay(new Date(now))
    ? formatTime(time)
    : `${formatDate(time)}, ${formatTime(time)}`;
