import closeWithGrace from 'close-with-grace';

const SIGNALS = ['SIGINT', 'SIGTERM'];

/**
 * Runs `close({err})` on a signal or a crash, and then exits. A second signal does not cut that
 * short: npm passes on the one that the whole process group was sent, so one always comes twice.
 */
export function closeOnSignal(close, options) {
  const closer = closeWithGrace({ ...options, skip: SIGNALS }, close);
  for (const signal of SIGNALS) {
    process.on(signal, () => closeWithGrace.closing || closer.close());
  }
}
