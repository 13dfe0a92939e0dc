import { useEffect, useReducer } from 'react';
import { createSavedStore } from '../stores/savedStore';

const useClock = createSavedStore('serverClock', () => ({ aheadMs: 0 }));

/** Sets the clock by a reply that has the server's `now`, and passes the reply on. */
export function setServerClock(reply) {
  useClock.setState({ aheadMs: new Date(reply.now) - Date.now() });
  return reply;
}

/** The server's time in milliseconds, each second, however wrong the phone's own clock is. */
export function useServerNow() {
  const aheadMs = useClock(clock => clock.aheadMs);
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, []);
  return Date.now() + aheadMs;
}
