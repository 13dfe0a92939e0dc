import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openLogFile } from '../../dev/demo.js';
import { FAULTS } from '../../dev/standIns/bank/process/behaviour.js';
import { seededRandom } from '../../dev/support/random.js';
import { startPostgres } from '../../harness/postgres.js';
import { startPotli } from '../../harness/potli.js';
import { audit } from './audit.js';
import { hurryTheClock } from './fastClock.js';
import { collectFindings } from './findings.js';
import { startFleet } from './fleet.js';
import { keepKilling, noFaults } from './kills.js';
import { openMarket } from './market.js';
import { keepRepricing } from './repricing.js';
import { letSettle } from './settling.js';
import { shopTotals } from './shopAudit.js';
import { keepShopping, signUpShoppers } from './shopping.js';

const LONGER_THAN_THE_SERVER_WAITS_MS = 11_000;
// So many findings mean that something is broken for good, and the run goes straight to its audit.
const ENOUGH_FINDINGS = 500;

// The database is crashed and the machine is not, so all that PostgreSQL wrote survives without a flush.
const POSTGRES_SETTINGS = {
  fsync: 'off',
  full_page_writes: 'off',
  shared_buffers: '512MB',
};

const misbehaviour = (seed, callbackUrls) => ({
  ...Object.fromEntries(FAULTS.map(fault => [fault, 0.15])),
  lostRequests: 0.03,
  lostReplies: 0.03,
  slowReplies: 0.002,
  slowMs: LONGER_THAN_THE_SERVER_WAITS_MS,
  callbackUrls,
  seed,
});

async function shopThroughFaults(system, options) {
  const { potli, fleet, findings } = system;
  const { payments, kills, seed, signal, onProgress } = options;
  const routing = seededRandom(`${seed}:routing`);
  const market = await openMarket(potli, {
    payments,
    pickUrl: () => routing.pick(fleet.awakeUrls()),
  });
  const groups = await signUpShoppers(market, payments);
  await potli.bank.post('/behaviour', misbehaviour(seed, fleet.urls));

  const faults = noFaults();
  const summary = () => ({
    payments: market.paymentIds.size,
    orders: market.orders.size,
    imports: market.imports,
    ...faults,
  });
  let isCutShort = false;
  const isDone = () =>
    isCutShort ||
    signal?.aborted ||
    findings.sentences.length >= ENOUGH_FINDINGS ||
    (market.paymentIds.size >= payments && faults.kills >= kills);
  const run = { ...system, market, faults, payments, kills, isDone };
  const tasks = [
    ...groups.map((shoppers, index) =>
      keepShopping(run, shoppers, seededRandom(`${seed}:${index}`)),
    ),
    hurryTheClock(run),
    keepRepricing(run),
    keepKilling(run, seededRandom(seed)),
  ];
  function cutShort(error) {
    isCutShort = true;
    findings.add(`The run was cut short: ${error.message}`);
  }
  const ticker = setInterval(() => onProgress?.(summary()), 30_000);
  await Promise.all(tasks.map(task => task.catch(cutShort)));
  clearInterval(ticker);
  onProgress?.(summary());
  return { market, totals: summary() };
}

async function settleAndAudit({ potli, findings }, market) {
  await findings.attempt('Settling', () => letSettle(potli, market));
  return findings.attempt('The audit', async () => {
    (await audit(potli, market)).forEach(findings.add);
    const { calls: npciCalls } = await potli.bank.get('/npci');
    return { ...(await shopTotals(potli)), npciCalls };
  });
}

/**
 * Shoppers use two server processes while those are killed, frozen and cut off, the database crashes
 * and the bank misbehaves. With `keepsEvidence`, a run with findings leaves its data in `evidence`.
 */
export async function chaosRun(options) {
  const findings = collectFindings(options.onFinding);
  const folder = mkdtempSync(join(tmpdir(), 'potli-faults-'));
  const isKept = () => options.keepsEvidence && findings.sentences.length > 0;
  const postgres = await startPostgres(POSTGRES_SETTINGS, folder);
  let potli;
  let fleet;
  try {
    potli = await startPotli({
      logDestination: openLogFile({ DATA_DIR: folder }),
      settings: {
        DATABASE_URL: postgres.url,
        DATA_DIR: folder,
        STAFF_SIGN_IN_HOURS: '100000',
        LOG_LEVEL: 'silent',
        // This process audits, and must not give up however slow the machine is.
        QUERY_TIMEOUT_SECONDS: '300',
      },
    });
    // Only the two processes that get killed do any work, until the settling at the end.
    await potli.ctx.jobs.stop();
    fleet = await startFleet(potli, findings, {
      ...options,
      plugin: options.plantFault && new URL('plantedFault.js', import.meta.url),
    });
    const system = { postgres, potli, fleet, findings };
    const { market, totals } = await shopThroughFaults(system, options);
    return {
      ...totals,
      ...(await settleAndAudit(system, market)),
      findings: findings.sentences,
      ...(isKept() && { evidence: folder }),
    };
  } finally {
    await fleet?.close();
    await potli?.close();
    await (isKept() ? postgres.stop() : postgres.close());
  }
}
