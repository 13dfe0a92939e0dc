import { formatRupees } from '../../rules/index.js';
import { named } from '../platform/features.js';

// One pass, so that braces in what a user typed are never read as a blank to fill.
const fill = (template, params) =>
  template.replace(/\{(\w+)\}/g, (_blank, name) =>
    name.endsWith('P') ? formatRupees(params[name]) : params[name],
  );

/** Gives a function that puts a stored notice into words: `{title, text}`. */
export function wordsIn(ctx, language) {
  const wordings = named(ctx.allFeatures, 'notices');
  return ({ code, params }) => {
    const [title, text] = wordings[code][language];
    return { title: fill(title, params), text: fill(text, params) };
  };
}
