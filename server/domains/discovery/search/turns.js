import { setImmediate as letOthersRun } from 'node:timers/promises';

const TURN_MS = 1;

let lastInLine = Promise.resolve();

/**
 * Runs a generator to its end, and gives what it returns. However much long work is under way, only
 * one turn of it is taken for each round of the event loop, so a payment never waits for more.
 */
export async function inTurns(steps) {
  for (let turnEnds = performance.now() + TURN_MS; ;) {
    const { done, value } = steps.next();
    if (done) {
      return value;
    }
    if (performance.now() > turnEnds) {
      await (lastInLine = lastInLine.then(() => letOthersRun()));
      turnEnds = performance.now() + TURN_MS;
    }
  }
}

function* stepsOver(items, work) {
  for (const item of items) {
    yield work(item);
  }
}

export const eachInTurns = (items, work) => inTurns(stepsOver(items, work));
