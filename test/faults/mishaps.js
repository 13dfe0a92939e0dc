import { setTimeout as wait } from 'node:timers/promises';

/** What may follow a kill, by the name that it is counted under. Each starts the victim again. */
const MISHAPS = {
  async databaseRestarts({ postgres, fleet }, victim) {
    await postgres.stop('immediate');
    await postgres.start();
    await fleet.start(victim);
  },
  async freezes({ fleet }, victim) {
    await fleet.start(victim);
    await fleet.freezeAWhile((victim + 1) % fleet.urls.length);
  },
  silences: ({ fleet }, victim) => fleet.startAndSilence(victim),
};

const KILLS_PER_ROUND = 10;
const AFTER_KILL = { 0: 'databaseRestarts', 4: 'freezes', 7: 'silences' };

export const noMishaps = () =>
  Object.fromEntries(['kills', ...Object.keys(MISHAPS)].map(name => [name, 0]));

/** Spreads the kills evenly over the payments. */
export async function keepKilling(scene) {
  const { fleet, progress, kills, random, totals, isDone } = scene;
  while (totals.kills < kills && !isDone()) {
    while (progress() < (totals.kills + 1) / (kills + 1)) {
      await wait(20);
    }
    const victim = random.integer(0, fleet.urls.length - 1);
    await fleet.kill(victim);
    const mishap = AFTER_KILL[totals.kills % KILLS_PER_ROUND];
    if (mishap) {
      await MISHAPS[mishap](scene, victim);
      totals[mishap]++;
    } else {
      await fleet.start(victim);
    }
    totals.kills++;
  }
}
