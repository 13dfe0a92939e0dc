import { setTimeout as wait } from 'node:timers/promises';

/** The faults that may follow a kill, by the name that each is counted under. Each starts the victim again. */
const FOLLOW_UPS = {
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
const AFTER_KILL = { 0: 'databaseRestarts', 1: 'freezes', 3: 'silences' };

export const noFaults = () =>
  Object.fromEntries(
    ['kills', ...Object.keys(FOLLOW_UPS)].map(name => [name, 0]),
  );

/** Spreads the kills evenly over the payments. */
export async function keepKilling(run, random) {
  const { fleet, market, faults, isDone, payments, kills } = run;
  while (faults.kills < kills && !isDone()) {
    if (market.paymentIds.size / payments < (faults.kills + 1) / (kills + 1)) {
      await wait(20);
      continue;
    }
    const victim = random.integer(0, fleet.urls.length - 1);
    await fleet.kill(victim);
    const followUp = AFTER_KILL[faults.kills % KILLS_PER_ROUND];
    if (followUp) {
      await FOLLOW_UPS[followUp](run, victim);
      faults[followUp]++;
    } else {
      await fleet.start(victim);
    }
    faults.kills++;
  }
}
