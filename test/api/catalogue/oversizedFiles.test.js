import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { runCommand } from '../../../harness/potli.js';
import { potliForTests } from '../../support/suite.js';
import { workbookOfGigabytes } from '../../support/workbook.js';

const MB = 2 ** 20;

const potli = await potliForTests();

const HEADER = 'SKU,Title,Price,Description\n';
/** Each has its content, the message, and the exit code if the rest of the file can be used. */
const FILES = {
  'a 49 MB row of commas': [
    () => HEADER + ','.repeat(49 * MB),
    /Line 2 .* longer than 1 MB/,
  ],
  '49 MB of blank lines': [
    () => HEADER + '\n'.repeat(49 * MB),
    /nearly all blank lines/,
  ],
  'a 1 MB description of unclosed tags': [
    () => `${HEADER}A,Mug,99,${'<div>'.repeat(MB / 5)}\n`,
    /Line 2: Description .* is longer than .* left out/,
    0,
  ],
  'a workbook that unpacks to gigabytes': [
    workbookOfGigabytes,
    /unpacks to over/,
  ],
};

test('the command refuses oversized files within a 256 MB heap', t =>
  potli.restart(async () => {
    const file = join(potli.env.DATA_DIR, 'oversized');
    const env = { ...potli.env, NODE_OPTIONS: '--max-old-space-size=256' };
    for (const [name, [contentOf, message, exitCode = 1]] of Object.entries(
      FILES,
    )) {
      await t.test(name, async () => {
        writeFileSync(file, contentOf());
        const { code, stdout, stderr } = await runCommand(
          env,
          'catalogue:import',
          file,
        );
        assert.match(stdout + stderr, message);
        assert.equal(code, exitCode);
      });
    }
  }));
