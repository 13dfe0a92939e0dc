import { setTimeout as wait } from 'node:timers/promises';
import { runScenario, SCENARIO_CHOICES } from './scenarios.js';

const SHOPPERS_AT_ONCE = 48;
const PAYMENTS_PER_SHOPPER = 100;
// In a row, so that a shopper's new payments meet the late answers and refunds of their earlier ones.
const SCENARIOS_PER_VISIT = 25;
const STUCK_AFTER_MS = 1500;

/** Gives groups of shoppers. Those of a group shop one after another. */
export async function signUpShoppers(market, payments) {
  const groups = Array.from({ length: SHOPPERS_AT_ONCE }, () => []);
  while (market.shoppers.length * PAYMENTS_PER_SHOPPER < payments) {
    await Promise.all(
      groups.map(async group => group.push(await market.newShopper())),
    );
  }
  return groups;
}

const pickScenario = random =>
  Object.fromEntries(
    Object.entries(SCENARIO_CHOICES).map(([name, choices]) => [
      name,
      random.pick(choices),
    ]),
  );

const attempt = ({ market, findings }, shopper, scenario) =>
  runScenario(market, shopper, scenario).catch(({ message }) =>
    findings.add(
      `Shopper ${shopper.userId} met "${message}" in ${JSON.stringify(scenario)}.`,
    ),
  );

/** While a process is frozen or cut off, a shopper who is stuck is left to wait and another comes in. */
export async function keepShopping(run, shoppers, random) {
  const underWay = new Map();
  const free = () => shoppers.filter(shopper => !underWay.has(shopper));

  async function visit(shopper) {
    for (let count = 0; count < SCENARIOS_PER_VISIT && !run.isDone(); count++) {
      const ending = attempt(run, shopper, pickScenario(random)).then(() =>
        underWay.delete(shopper),
      );
      underWay.set(shopper, ending);
      do {
        await Promise.race([ending, wait(STUCK_AFTER_MS)]);
      } while (underWay.has(shopper) && !run.fleet.hasStalledProcess());
      if (underWay.has(shopper)) {
        return;
      }
    }
  }

  while (!run.isDone()) {
    await (free().length > 0
      ? visit(random.pick(free()))
      : Promise.race(underWay.values()));
  }
  await Promise.all(underWay.values());
}
