import { seededRandom } from '../../../support/random.js';

/** Each of these is a chance from 0 to 1. */
export const FAULTS = [
  'lostRequests',
  'lostReplies',
  'slowReplies',
  'lostCallbacks',
  'repeatedCallbacks',
  'lateCallbacks',
  'refusedRefunds',
  'slowReversals',
  'slowPayouts',
  'refusedPayouts',
];

export function createBehaviour(usual) {
  const defaults = { slowMs: 2000, dailyLimitP: Infinity, seed: 1, ...usual };
  const behaviour = {
    /** Replaces all that was set before. */
    set(wishes) {
      behaviour.now = { ...defaults, ...wishes };
      behaviour.random = seededRandom(behaviour.now.seed);
    },
    happens: fault => behaviour.random.chance(behaviour.now[fault] ?? 0),
  };
  behaviour.set({});
  return behaviour;
}
