import { setTimeout as sleep } from 'node:timers/promises';

// A scene may be of a screen that is still waiting.
const LONGEST_LOAD_MS = 5000;

/** Runs in the page. Waits out a sheet or a dialog that is opening. */
async function untilStill() {
  const { document, MutationObserver, requestAnimationFrame } = globalThis;
  const STILL_FRAMES = 5;
  const willEnd = ({ effect, playState }) =>
    playState === 'running' && effect.getTiming().iterations < Infinity;
  let frames = 0;
  const changes = new MutationObserver(() => (frames = 0));
  changes.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });
  while (frames < STILL_FRAMES) {
    await new Promise(requestAnimationFrame);
    frames = document.getAnimations().some(willEnd) ? 0 : frames + 1;
  }
  changes.disconnect();
}

export const untilAtRest = app =>
  Promise.race([
    app
      .settle()
      .then(() => app.page.evaluate(untilStill))
      .then(app.settle),
    sleep(LONGEST_LOAD_MS, null, { ref: false }),
  ]);
