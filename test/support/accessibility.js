import assert from 'node:assert/strict';
import axe from 'axe-core';

const SERIOUS = ['serious', 'critical'];

/** What axe finds on the page as it stands, each as `{impact, text}`. */
export async function axeFindings(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async () => {
    const { violations } = await globalThis.axe.run({
      iframes: false,
      preload: false,
      selectors: false,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, impact, nodes }) =>
      nodes.map(({ html }) => ({ impact, text: `${id}: ${html}` })),
    );
  });
}

/** Runs in the page. */
function unfitControls() {
  const MIN_TARGET = 48;
  const WITH_ROLE = 'button, input, textarea, [role]';
  const CONTROLS =
    'button, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
  const { document, getComputedStyle } = globalThis;
  const isPressable = element =>
    element.matches(CONTROLS) || getComputedStyle(element).cursor === 'pointer';
  return [...document.querySelectorAll(`${CONTROLS}, [tabindex="0"]`)]
    .filter(element => element.checkVisibility() && isPressable(element))
    .flatMap(control => {
      const label = control.ariaLabel ?? control.textContent;
      const size = Math.min(control.offsetWidth, control.offsetHeight);
      return [
        !control.matches(WITH_ROLE) && `no role: ${label}`,
        !/[\p{L}\p{N}]/u.test(label) && `no label: ${control.outerHTML}`,
        size < MIN_TARGET && `too small to tap: ${label}`,
      ].filter(Boolean);
    });
}

/** For a screen of the app: what axe rates serious, and each control that lacks a role, a label or room for a thumb. */
export const accessProblems = async page => [
  ...(await axeFindings(page))
    .filter(({ impact }) => SERIOUS.includes(impact))
    .map(({ text }) => text),
  ...(await page.evaluate(unfitControls)),
];

export async function assertAccessible(app) {
  await app.settle();
  assert.deepEqual(await accessProblems(app.page), []);
}
