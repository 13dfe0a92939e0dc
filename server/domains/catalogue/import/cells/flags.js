import { refuse } from '../problems.js';
import { meansNothing } from './text.js';

const squashed = text => text.toLowerCase().replace(/(?<=\w)[ _-]/g, '');

/** Gives a function from a cell to the key whose words it is one of. */
function meaningAmong(wordsByMeaning) {
  const meanings = new Map(
    Object.entries(wordsByMeaning).flatMap(([meaning, words]) =>
      words.split(/,\s+/).map(word => [squashed(word), meaning]),
    ),
  );
  return text => meanings.get(squashed(text));
}

const YES = 'y, yes, t, true, 1, 1.0, on, active';
const NO = 'n, no, f, false, 0, 0.0, -1, off';

const flagOf = meaningAmong({
  yes: `${YES}, in stock, available, available for order, low stock, limited availability, unlimited,
    backorder, on backorder, preorder`,
  no: `${NO}, out of stock, oos, not stocked, sold out, unavailable, not available, no stock, discontinued`,
});

export const isFlag = text => Boolean(flagOf(text));

export const readFlag = text =>
  meansNothing(text)
    ? undefined
    : (flagOf(text) ?? refuse('is neither yes nor no')) === 'yes';

// Magento writes 2 for a product that is switched off.
export const statusOf = meaningAmong({
  active: `${YES}, published, publish, enabled, live, visible, listed, online, approved, incomplete,
    update, partial update`,
  withdrawn: `${NO}, 2, withdrawn, inactive, not active, draft, archived, unpublished, disabled, hidden, private,
    pending, proposed, rejected, blocked, paused, delete, deleted, trash, discontinued, delisted, unlisted, offline`,
});

export const readStatus = text =>
  meansNothing(text)
    ? undefined
    : (statusOf(text) ?? refuse('is neither active nor withdrawn'));

const kindOf = meaningAmong({
  single: 'simple, product',
  unshipped: 'virtual, downloadable, external',
  parent: 'parent, variable, configurable',
  variant: 'variant, variation, child, sku',
  grouping: 'grouped, bundle',
  picture: 'image, media, video',
  rule: 'rule',
});

/** What a row is, by a cell such as `variation, virtual`. */
export const rowKindsOf = text => text.split(/, ?/).map(kindOf);

export const taxInclusionOf = meaningAmong({
  included: `${YES}, inclusive, included, incl, with tax, tax included, tax inclusive`,
  excluded: `${NO}, exclusive, excluded, excl, without tax, tax excluded, tax exclusive`,
});
