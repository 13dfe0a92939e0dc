import { seededRandom } from '../../../support/random.js';

/** Each of these is a chance from 0 to 1. docs/api.md says what each does. */
export const FAULTS = [
  'lostRequests',
  'lostReplies',
  'slowReplies',
  'lostCallbacks',
  'repeatedCallbacks',
  'lateCallbacks',
  'foreignEvents',
  'cancellations',
  'doubleSuccesses',
  'ownRefunds',
  'refusedRefunds',
  'failedRefunds',
  'slowReversals',
  'staleRecords',
  'slowPayouts',
  'refusedPayouts',
  'reversedPayouts',
];

const USUAL = {
  slowMs: 2000,
  dailyLimitP: Infinity,
  newUserLimitP: Infinity,
  down: [],
  seed: 1,
};

export function createBehaviour(usual) {
  const behaviour = {
    /** Replaces all that was set before. */
    set(wishes) {
      behaviour.now = { ...USUAL, ...usual, ...wishes };
      behaviour.random = seededRandom(behaviour.now.seed);
    },
    happens: fault => behaviour.random.chance(behaviour.now[fault] ?? 0),
  };
  behaviour.set({});
  return behaviour;
}
