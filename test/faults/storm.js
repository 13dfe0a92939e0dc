import { setTimeout as wait } from 'node:timers/promises';
import { FAULTS } from '../../dev/standIns/bank/process/behaviour.js';
import { sendJson } from '../../dev/support/http.js';
import { seededRandom } from '../../dev/support/random.js';
import { eventually } from '../../harness/eventually.js';
import { reservePorts } from '../../harness/ports.js';
import { startPostgres } from '../../harness/postgres.js';
import { startPotli } from '../../harness/potli.js';
import { audit } from './audit.js';
import { runErrand, WHIMS } from './errands.js';
import { openMarket } from './market.js';
import { letSettle } from './settling.js';

const SHOPPERS_AT_ONCE = 48;
const PAYMENTS_PER_SHOPPER = 100;
const KILLS_PER_DATABASE_RESTART = 10;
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

/** Spreads the kills evenly over the payments. */
async function keepKilling({
  postgres,
  servers,
  startServer,
  progress,
  kills,
  random,
  totals,
  isDone,
}) {
  while (totals.kills < kills && !isDone()) {
    while (progress() < (totals.kills + 1) / (kills + 1)) {
      await wait(20);
    }
    const victim = random.integer(0, servers.length - 1);
    await servers[victim].stop('SIGKILL');
    if (totals.kills % KILLS_PER_DATABASE_RESTART === 0) {
      await postgres.stop('immediate');
      await postgres.start();
      totals.databaseRestarts++;
    }
    servers[victim] = await eventually(() => startServer(victim));
    totals.kills++;
  }
}

async function storm(
  postgres,
  potli,
  { payments, kills, seed, plantFault, onProgress },
) {
  // Only the two processes that get killed do any work, until the settling at the end.
  await potli.ctx.jobs.stop();
  const ports = [await reservePorts(), await reservePorts()];
  const plugin = plantFault && new URL('plantedFault.js', import.meta.url);
  const startServer = index =>
    potli.addServer({ ownPort: ports[index], plugin });
  const servers = await Promise.all([0, 1].map(startServer));
  const urls = servers.map(({ url }) => url);

  const routing = seededRandom(`${seed}:routing`);
  const market = await openMarket(potli, {
    payments,
    pickUrl: () => routing.pick(urls),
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

  const totals = { kills: 0, databaseRestarts: 0 };
  const summary = () => ({
    payments: market.paymentIds.size,
    orders: market.orders.size,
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
    keepKilling({
      postgres,
      servers,
      startServer,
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
  return { ...summary(), npciCalls, findings: await audit(potli, market) };
}

/** Shoppers use two server processes while those are killed, the database crashes and the bank misbehaves. */
export async function runStorm(options) {
  const postgres = await startPostgres();
  try {
    const potli = await startPotli({
      postgresUrl: postgres.url,
      settings: { STAFF_SIGN_IN_HOURS: '100000', LOG_LEVEL: 'silent' },
    });
    return await storm(postgres, potli, options).finally(potli.close);
  } finally {
    await postgres.close();
  }
}
