import { openJournal } from './journal.js';

/** The real time plus an offset that is kept on disk. Other processes pick up a move with `reload`. */
export function openMovableClock(dataDir) {
  let saved = openJournal(dataDir, 'clock');
  const offsetMs = () => saved.get('offsetMs') ?? 0;
  return {
    now: () => new Date(Date.now() + offsetMs()),
    advance: seconds => saved.set('offsetMs', offsetMs() + seconds * 1000),
    reload() {
      saved = openJournal(dataDir, 'clock');
    },
  };
}
