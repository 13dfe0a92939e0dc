import { sql } from '../../../platform/database/index.js';
import { entriesMatching } from './matches.js';
import { allOf, tag } from './terms.js';

/** This sample has an index of its own, search_sample_by_term, which serves the sparser ones too. */
export const INDEXED_ONE_IN = 16;
export const IS_SAMPLED = sql`(terms @@ '#1/16') is true`;

export const isLarge = ({ settings }, vocabulary) =>
  vocabulary.products > settings.SEARCH_EXACT_COUNTS_UP_TO;

/** A from-clause for the entries `e` that match, in one group out of `oneIn`. */
export const sampleMatching = (match, oneIn) =>
  entriesMatching(
    [oneIn === INDEXED_ONE_IN ? match : allOf([match, tag.sample(oneIn)])],
    oneIn >= INDEXED_ONE_IN ? IS_SAMPLED : sql`true`,
  );
