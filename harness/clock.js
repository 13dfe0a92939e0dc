import { openMovableClock } from '../dev/support/movableClock.js';

/** Sets the clock of a demo that is not running, and gives how far that is ahead of the real one. */
export function setClock({ DATA_DIR }, time) {
  const clock = openMovableClock(DATA_DIR);
  clock.advance((new Date(time) - clock.now()) / 1000);
  return clock.now() - Date.now();
}

/** Runs in the page. Playwright's own clock would replace the timers too. */
export function shiftDate(byMs) {
  const RealDate = Date;
  const now = () => RealDate.now() + byMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (_, given, kind) =>
      Reflect.construct(RealDate, given.length > 0 ? given : [now()], kind),
    get: (_, name) => (name === 'now' ? now : RealDate[name]),
  });
}
