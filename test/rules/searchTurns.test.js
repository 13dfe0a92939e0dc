import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextRound } from 'node:timers/promises';
import { inTurns } from '../../server/domains/discovery/search/turns.js';

test('however many long searches run, each round of the event loop has one turn of them', async () => {
  let round = 0;
  const roundsUsed = [];
  function* longSearch(name) {
    for (let step = 0; step < 4; step++) {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 2);
      yield;
      roundsUsed.push(round);
    }
    return name;
  }
  const searches = ['a', 'b', 'c'].map(name => inTurns(longSearch(name)));
  while (roundsUsed.length < 12) {
    await nextRound();
    round++;
  }
  assert.deepEqual(await Promise.all(searches), ['a', 'b', 'c']);
  assert.equal(new Set(roundsUsed).size, 12);
});
