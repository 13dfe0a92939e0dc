import { stringsOf } from '../../../harness/strings.js';
import { accessProblems } from '../../support/accessibility.js';
import { untilAtRest } from './atRest.js';
import { misfitText } from './misfitText.js';

export const LARGE_TEXT = 4 / 3;

const NOT_WORDS = /undefined|NaN|\bnull\b|Invalid Date|\[object |{{|\$t\(/;

const leavesOf = tree =>
  typeof tree === 'string' ? [tree] : Object.values(tree).flatMap(leavesOf);

/** Runs in the page. */
function shownAndSpoken() {
  const { body } = globalThis.document;
  const labelled = [...body.querySelectorAll('[aria-label]')];
  return [
    ...body.innerText.split('\n'),
    ...labelled.map(({ ariaLabel, value = '' }) => `${ariaLabel} ${value}`),
  ];
}

// A long name may end in an ellipsis. The app's own wording and an amount may not.
async function layoutProblems(page, language) {
  const mustBeWhole = text =>
    /^[+−-]?₹[\d,.]+$/.test(text) ||
    leavesOf(stringsOf(language)).includes(text);
  return (await page.evaluate(misfitText))
    .filter(({ fault, text }) => fault !== 'cut short' || mustBeWhole(text))
    .map(({ fault, text }) => `${fault}: ${text}`);
}

// A sheet takes a few frames to open or to grow with its text, and is out of place meanwhile.
async function lastingLayoutProblems(app, language) {
  if ((await layoutProblems(app.page, language)).length === 0) {
    return [];
  }
  await untilAtRest(app);
  return layoutProblems(app.page, language);
}

/** All that is wrong with the screen as it stands, and with its text a third larger. */
export async function flawsOf(app, language) {
  const { page } = app;
  const flaws = [
    ...(await accessProblems(page)),
    ...(await page.evaluate(shownAndSpoken))
      .filter(line => NOT_WORDS.test(line))
      .map(line => `not words: ${line}`),
    ...(await lastingLayoutProblems(app, language)),
  ];
  await app.setTextScale(LARGE_TEXT);
  const whenLarge = await lastingLayoutProblems(app, language);
  await app.setTextScale(1);
  return [
    ...new Set([...flaws, ...whenLarge.map(flaw => `in large text, ${flaw}`)]),
  ];
}
