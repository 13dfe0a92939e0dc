import { openJournal } from './journal.js';

/** The real time plus an offset that is kept on disk. Other processes pick up a move with `reload`. */
export function openMovableClock(dataDir) {
  const saved = openJournal(dataDir, 'clock');
  let offsetMs;
  function reload() {
    offsetMs = saved.readLatest() ?? 0;
  }
  reload();
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(seconds) {
      offsetMs = saved.set('offsetMs', offsetMs + seconds * 1000);
    },
    reload,
  };
}
