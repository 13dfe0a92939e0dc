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

function* mapping(items, work) {
  const results = [];
  for (const item of items) {
    yield results.push(work(item));
  }
  return results;
}

export const mapInTurns = (items, work) => inTurns(mapping(items, work));
