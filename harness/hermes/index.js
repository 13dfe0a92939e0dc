import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { hermesProgram, HOST } from '../phoneBundle.js';

const WAIT_MS = 30_000;
const PHONE_FILES = ['runtime.js', 'modules.js', 'views.js'];

const evaluating = source => `(0, eval)(${JSON.stringify(source)})`;

const phoneSource = () =>
  PHONE_FILES.map(
    file =>
      `(function () {${readFileSync(new URL(file, import.meta.url))}})();`,
  ).join('');

/**
 * Runs a release bundle in Hermes, over faked native modules, against the server at `apiUrl`. Hermes
 * has no network or clock of its own, so it is driven a turn at a time through its REPL.
 */
export async function openInHermes(bundlePath, apiUrl) {
  const hermes = spawn(hermesProgram('hermes-engine-cli', 'hermes'), ['-w'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const lines = createInterface({ input: hermes.stdout })[
    Symbol.asyncIterator
  ]();
  let texts = [];

  async function nextReport() {
    const { value, done } = await lines.next();
    assert.ok(!done && !value.includes('Uncaught'), `Hermes stopped: ${value}`);
    return value.startsWith('REPORT ')
      ? JSON.parse(value.slice(7))
      : nextReport();
  }

  async function forward({ id, url, ...request }) {
    const { origin, pathname, search } = new URL(url);
    assert.equal(origin, `https://${HOST}`);
    const reply = await fetch(apiUrl + pathname + search, request);
    await call('answer', id, reply.status, await reply.text());
  }

  async function turn(code) {
    hermes.stdin.write(`phone.turn(function () { ${code} })\n`);
    const report = await nextReport();
    assert.deepEqual(report.problems, []);
    ({ texts } = report);
    for (const request of report.requests) {
      await forward(request);
    }
  }

  const call = (name, ...args) =>
    turn(`phone.${name}(...${JSON.stringify(args)})`);

  return {
    async launch() {
      hermes.stdin.write(`void ${evaluating(phoneSource())}\n`);
      await turn(evaluating(readFileSync(bundlePath, 'utf8')));
      await call('launch', 'Potli');
    },
    async see(text) {
      const giveUpAt = Date.now() + WAIT_MS;
      // An amount with small paise is several runs of text.
      while (!texts.join('').includes(text)) {
        assert.ok(
          Date.now() < giveUpAt,
          `No "${text}" in: ${texts.join(' | ')}`,
        );
        await sleep(10);
        await turn('');
      }
    },
    tap: label => call('fire', label, 'onClick', {}),
    fill: (label, text) =>
      call('fire', label, 'onChange', { text, eventCount: 1 }),
    openLink: url => call('openLink', url),
    close: () => hermes.kill(),
  };
}
