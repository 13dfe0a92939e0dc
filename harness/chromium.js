import { chromium } from 'playwright-core';
import { openApp } from './appPage.js';
import { shiftDate } from './clock.js';
import { findChromium } from './programs.js';

const WAIT_MS = 30_000;
const LOOPBACK = ['localhost', '127.0.0.1'];
// No other name or address resolves, so nothing leaves the machine.
const ONLY_LOOPBACK = [
  '--no-proxy-server',
  `--host-resolver-rules=MAP * ~NOTFOUND, ${LOOPBACK.map(
    host => `EXCLUDE ${host}`,
  ).join(', ')}`,
];
// Chromium's own line for each refused or failed request, which the page goes on to handle.
const FAILED_REQUEST =
  /^Failed to load resource|^WebSocket connection to .* failed/;

function watch(context, expected, problems) {
  context.on('console', message => {
    const text = message.text();
    const isExpected = [FAILED_REQUEST, ...expected].some(pattern =>
      pattern.test(text),
    );
    if (['error', 'warning'].includes(message.type()) && !isExpected) {
      problems.push(`Console ${message.type()}: ${text}`);
    }
  });
  context.on('weberror', thrown =>
    problems.push(`Uncaught: ${thrown.error().stack || thrown.error()}`),
  );
  context.on('request', request => {
    const { protocol, hostname, href } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.includes(hostname)) {
      problems.push(`Asked for ${href}`);
    }
  });
}

/** `args` are more flags for Chromium, such as those of its fake camera. */
export async function launchBrowser(potli, { args = [] } = {}) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', ...ONLY_LOOPBACK, ...args],
  });
  const problems = [];

  /** A page with storage of its own. `expected` are patterns of console lines to let pass; the rest is for Playwright's context. */
  async function newPage({ expected = [], ...options } = {}) {
    // Far from India, to show up any time that is not given in IST.
    const context = await browser.newContext({
      timezoneId: 'America/Los_Angeles',
      ...options,
    });
    context.setDefaultTimeout(WAIT_MS);
    watch(context, expected, problems);
    if (potli?.startedAheadMs) {
      await context.addInitScript(shiftDate, potli.startedAheadMs);
    }
    return context.newPage();
  }

  return {
    newPage,
    openApp: options => openApp(potli, newPage, options),

    /** What the pages have complained of since this was last asked. */
    takeProblems: () => problems.splice(0),

    /** Gives what the pages complained of. */
    async closePages() {
      const found = [...problems];
      await Promise.all(browser.contexts().map(context => context.close()));
      problems.length = 0;
      return found;
    },
    close: () => browser.close(),
  };
}
