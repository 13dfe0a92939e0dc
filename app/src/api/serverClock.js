import { DAY_S } from '@potli/rules/time.js';
import { useEffect, useReducer } from 'react';
import { createSavedStore } from '../stores/savedStore';

// Replies differ by this much in the time that they take, and each setting redraws every deal.
const JITTER_MS = 500;

const useClock = createSavedStore('serverClock', () => ({ aheadMs: 0 }));

/** Sets the clock by a reply that has the server's `now`, and passes the reply on. */
export function setServerClock(reply) {
  const aheadMs = new Date(reply.now) - Date.now();
  if (Math.abs(aheadMs - useClock.getState().aheadMs) > JITTER_MS) {
    useClock.setState({ aheadMs });
  }
  return reply;
}

/** The server's time in milliseconds, each second while `isTicking`, however wrong the phone's own clock is. */
export function useServerNow(isTicking = true) {
  const aheadMs = useClock(clock => clock.aheadMs);
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  useEffect(() => {
    if (isTicking) {
      const timer = setInterval(tick, 1000);
      return () => clearInterval(timer);
    }
  }, [isTicking]);
  return Date.now() + aheadMs;
}

export const serverNow = () => Date.now() + useClock.getState().aheadMs;

/** The server's time and the `next` of `times` to come, or Infinity. It draws again only as one passes. */
export function useNextMoment(times) {
  const aheadMs = useClock(clock => (times.length > 0 ? clock.aheadMs : 0));
  const [wakings, wake] = useReducer(count => count + 1, 0);
  const now = Date.now() + aheadMs;
  const next = Math.min(...times.map(Date.parse).filter(time => time > now));
  useEffect(() => {
    if (next === Infinity) {
      return undefined;
    }
    // A timer of over 24 days overflows, and fires at once.
    const timer = setTimeout(wake, Math.min(next - serverNow(), DAY_S * 1000));
    return () => clearTimeout(timer);
  }, [next, aheadMs, wakings]);
  return { now, next };
}
