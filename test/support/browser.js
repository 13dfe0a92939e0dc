import assert from 'node:assert/strict';
import { after, afterEach } from 'node:test';
import { launchBrowser } from '../../harness/chromium.js';

/** One Chromium for a test file. Each test's pages close with it, and anything they complained of fails it. */
export async function browserForTests(potli, options) {
  const browser = await launchBrowser(potli, options);
  afterEach(async () => assert.deepEqual(await browser.closePages(), []));
  after(browser.close);
  return browser;
}
