import { runScenario, SCENARIO_CHOICES } from './scenarios.js';

const SHOPPERS_AT_ONCE = 48;
const PAYMENTS_PER_SHOPPER = 100;
// In a row, so that a shopper's new payments meet the late answers and refunds of their earlier ones.
const SCENARIOS_PER_VISIT = 25;

/** Gives groups of shoppers. One from each group shops at any time. */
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

export async function keepShopping(run, shoppers, random) {
  const { market, findings, isDone } = run;
  let shopper;
  for (let count = 0; !isDone(); count++) {
    if (count % SCENARIOS_PER_VISIT === 0) {
      shopper = random.pick(shoppers);
    }
    const scenario = pickScenario(random);
    try {
      await runScenario(market, shopper, scenario);
    } catch ({ message }) {
      findings.add(
        `Shopper ${shopper.userId} met "${message}" in ${JSON.stringify(scenario)}.`,
      );
    }
  }
}
