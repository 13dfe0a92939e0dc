import assert from 'node:assert/strict';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { demoUrls } from '../../dev/server.js';
import { clientFor } from '../../dev/support/http.js';
import { bankMovements, placeOrder } from '../../harness/orders.js';
import { reservePorts } from '../../harness/ports.js';
import { shopperClient } from '../../harness/shopper.js';
import { sendMoney } from '../../harness/transfers.js';
import { launch, run } from './terminal.js';

const scratch = mkdtempSync(join(tmpdir(), 'potli-install-'));
after(() => rmSync(scratch, { recursive: true }));

const clone = join(scratch, 'clone');
await run(
  scratch,
  'git',
  'clone',
  fileURLToPath(new URL('../..', import.meta.url)),
  clone,
);

const port = await reservePorts();
const urls = demoUrls({}, port);
const [api, controls, bank] = [urls.api, urls.controls, urls.bank].map(url =>
  clientFor(url),
);

async function loadSite(path) {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(await api.get(path));
  const { status, headers } = await api.send('GET', script);
  assert.equal(status, 200);
  assert.match(headers['content-type'], /javascript/);
}

async function doTheMainJob() {
  await loadSite('/app/');
  await loadSite('/console/');
  const shopper = shopperClient(urls.api, await controls.post('/shoppers', {}));
  const [product] = (await shopper.get('/products?q=basmati&inStock=true'))
    .items;
  assert.equal((await fetch(new URL(product.images[0], urls.api))).status, 200);
  const order = await placeOrder(shopper, [product]);
  const { transfer } = await sendMoney({ bank }, shopper);
  assert.deepEqual(
    new Set(await bankMovements({ bank }, shopper)),
    new Set([-order.totalP, -transfer.amountP]),
  );
  return { shopper, order };
}

test('a fresh clone', async t => {
  const start = () => launch(t, ['npm', 'start'], { cwd: clone, port });
  const script = (name, ...args) =>
    run(clone, 'npm', 'run', '--silent', name, '--', ...args);
  const wasClosedCleanly = () =>
    !existsSync(join(clone, '.data/database/postmaster.pid'));
  let demo = await start();
  const { shopper, order } = await doTheMainJob();

  await t.test(
    'gives what the commands of docs/api.md say, with curl and jq',
    async () => {
      const blocks = readFileSync(join(clone, 'docs/api.md'), 'utf8').match(
        /(?<=```sh\n)[^`]+/g,
      );
      const commands = blocks
        .join('')
        .replace(/:400(\d)/g, (_, step) => `:${port + Number(step)}`);
      const lastWords = text => text.match(/"[\w ]+"$/gm);
      assert.deepEqual(
        lastWords(await run(clone, 'bash', '-ec', commands)),
        lastWords(commands),
      );
    },
  );

  await t.test('says so when a command meets the running server', () =>
    assert.rejects(script('books:check'), /is locked/),
  );

  await t.test('starts again after SIGKILL, with nothing lost', async () => {
    await demo.signalGroup('SIGKILL');
    demo = await start();
    assert.equal((await shopper.get(`/orders/${order.id}`)).status, 'placed');
  });

  await t.test(
    'stops whole on Ctrl-C, and on SIGTERM to npm alone',
    async () => {
      assert.ok(!wasClosedCleanly());
      await demo.signalGroup('SIGINT');
      assert.ok(wasClosedCleanly());
      await (await start()).signalLeader('SIGTERM');
      assert.ok(wasClosedCleanly());
    },
  );

  await t.test('imports its own export, also under npm’s banner', async () => {
    const csv = await script('catalogue:export');
    assert.match(csv, /^\ufeff?sku,title,brand,category,price,mrp,stock,/);
    writeFileSync(
      join(scratch, 'all.csv'),
      await run(clone, 'npm', 'run', 'catalogue:export'),
    );
    assert.match(
      await script('catalogue:import', '../all.csv'),
      /^0 added, 0 updated, \d+ unchanged, 0 skipped/m,
    );
    assert.equal(await script('catalogue:export'), csv);
  });

  await t.test('checks its books, and lists its benchmarks', async () => {
    assert.equal(await script('books:check'), 'The books agree.\n');
    assert.match(await script('bench', '--help'), /--peers/);
  });
});

async function tryInstalled(t, name, source) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  await run(cwd, 'npm', 'install', '--prefix', '.', source);
  const demo = await launch(t, ['node_modules/.bin/potli-demo'], { cwd, port });
  await doTheMainJob();
  await demo.signalGroup('SIGINT');
  assert.equal(
    await run(cwd, 'node_modules/.bin/potli', 'books:check'),
    'The books agree.\n',
  );
}

test('potli-demo does the main job, installed from the tarball', async t => {
  const tarball = (await run(clone, 'npm', 'pack', '--silent')).trim();
  await tryInstalled(t, 'from-tarball', join(clone, tarball));
});

test('potli-demo does the main job, installed from a git URL', t =>
  tryInstalled(t, 'from-git', `git+${pathToFileURL(clone)}`));
