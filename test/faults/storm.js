import { setTimeout as wait } from 'node:timers/promises';
import { FAULTS } from '../../dev/standIns/bank/process/behaviour.js';
import { sendJson } from '../../dev/support/http.js';
import { seededRandom } from '../../dev/support/random.js';
import { startPostgres } from '../../harness/postgres.js';
import { startPotli } from '../../harness/potli.js';
import { audit } from './audit.js';
import { runErrand, WHIMS } from './errands.js';
import { startFleet } from './fleet.js';
import { openMarket } from './market.js';
import { keepKilling, noMishaps } from './mishaps.js';
import { keepRepricing } from './repricing.js';
import { letSettle } from './settling.js';
import { shopTotals } from './shopAudit.js';

const SHOPPERS_AT_ONCE = 48;
const PAYMENTS_PER_SHOPPER = 100;
const CLOCK_SPEED = 60;
const LONGER_THAN_THE_SERVER_WAITS_MS = 11_000;

async function keepShopping(market, shoppers, random, isDone) {
  while (!isDone()) {
    const whim = Object.fromEntries(
      Object.entries(WHIMS).map(([name, choices]) => [
        name,
        random.pick(choices),
      ]),
    );
    await runErrand(market, random.pick(shoppers), whim);
  }
}

/** A minute passes each second, so that payments time out and orders expire during the run. */
async function hurryTheClock(potli, market, urls, isDone) {
  for (let minute = 1; !isDone(); minute++) {
    await wait(1000);
    if (minute % 10 === 0) {
      await market.giveLateAnswers();
    }
    potli.ctx.clock.advance(CLOCK_SPEED);
    for (const url of [potli.urls.bank, ...urls]) {
      sendJson('POST', `${url}/clock-moved`, {}).catch(() => {});
    }
  }
}

async function storm(
  { postgres, potli, fleet },
  { payments, kills, seed, onProgress },
) {
  const { urls } = fleet;
  const routing = seededRandom(`${seed}:routing`);
  const market = await openMarket(potli, {
    payments,
    pickUrl: () => routing.pick(fleet.awakeUrls()),
  });
  const groupSize = Math.ceil(
    payments / PAYMENTS_PER_SHOPPER / SHOPPERS_AT_ONCE,
  );
  const many = (length, make) => Promise.all(Array.from({ length }, make));
  const groups = await many(SHOPPERS_AT_ONCE, () =>
    many(groupSize, market.newShopper),
  );
  await potli.bank.post('/behaviour', {
    ...Object.fromEntries(FAULTS.map(fault => [fault, 0.15])),
    lostRequests: 0.03,
    lostReplies: 0.03,
    slowReplies: 0.002,
    slowMs: LONGER_THAN_THE_SERVER_WAITS_MS,
    callbackUrls: urls,
    seed,
  });

  const totals = noMishaps();
  const summary = () => ({
    payments: market.paymentIds.size,
    orders: market.orders.size,
    imports: market.imports,
    ...totals,
  });
  let failure;
  const progress = () =>
    failure ? Infinity : market.paymentIds.size / payments;
  const isDone = () => failure || (progress() >= 1 && totals.kills >= kills);
  const ticker = setInterval(() => onProgress?.(summary()), 30_000);
  const tasks = [
    ...groups.map((shoppers, index) =>
      keepShopping(market, shoppers, seededRandom(`${seed}:${index}`), isDone),
    ),
    hurryTheClock(potli, market, urls, isDone),
    keepRepricing(potli, market, isDone),
    keepKilling({
      postgres,
      fleet,
      progress,
      kills,
      totals,
      isDone,
      random: seededRandom(seed),
    }),
  ];
  await Promise.all(
    tasks.map(task => task.catch(error => (failure ??= error))),
  );
  clearInterval(ticker);
  if (failure) {
    throw failure;
  }
  await letSettle(potli, market);
  const { calls: npciCalls } = await potli.bank.get('/npci');
  return {
    ...summary(),
    ...(await shopTotals(potli)),
    npciCalls,
    findings: await audit(potli, market),
  };
}

/** Shoppers use two server processes while those are killed, frozen and cut off, the database crashes and the bank misbehaves. */
export async function runStorm(options) {
  const postgres = await startPostgres();
  try {
    const potli = await startPotli({
      postgresUrl: postgres.url,
      settings: { STAFF_SIGN_IN_HOURS: '100000', LOG_LEVEL: 'silent' },
    });
    let fleet;
    try {
      // Only the two processes that get killed do any work, until the settling at the end.
      await potli.ctx.jobs.stop();
      fleet = await startFleet(
        potli,
        options.plantFault && new URL('plantedFault.js', import.meta.url),
      );
      return await storm({ postgres, potli, fleet }, options);
    } finally {
      await fleet?.close();
      await potli.close();
    }
  } finally {
    await postgres.close();
  }
}
