import assert from 'node:assert/strict';
import axe from 'axe-core';

const MIN_TARGET = 48;
const CONTROLS =
  'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** What axe rates serious or critical on the page as it stands. */
export async function seriousProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ iframes: false }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

const smallTargets = page =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < least,
          )
          .map(
            control =>
              `too small to tap: ${control.ariaLabel ?? control.textContent}`,
          ),
      MIN_TARGET,
    );

/** For a screen of the app: axe finds nothing serious, and every control fits a thumb. */
export async function assertAccessible(app) {
  await app.settle();
  assert.deepEqual(
    [...(await seriousProblems(app.page)), ...(await smallTargets(app.page))],
    [],
  );
}
