import { useEffect, useReducer } from 'react';

/** Counts down to `time` in whole seconds, and stops at 0. */
export function useSecondsUntil(time) {
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const seconds = Math.max(0, Math.ceil((new Date(time) - Date.now()) / 1000));
  const isRunning = seconds > 0;
  useEffect(() => {
    const timer = isRunning ? setInterval(tick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return seconds;
}
