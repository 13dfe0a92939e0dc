/** What a match scores, on top of its static rank. */
export const POINTS = {
  // For each word, by its role in the product. The words share these out, the rarer taking more.
  role: {
    type: 1500,
    widerType: 1500,
    headNoun: 1500,
    possibleType: 1500,
    brand: 1800,
    name: 1500,
    attribute: 1400,
    category: 1000,
    detail: 1000,
    partOfBrand: 1400,
    purpose: 0,
    mixedCategory: -500,
    description: -2000,
    otherForm: 1500,
    partOfWord: 1500,
  },
  // For the query's head noun alone.
  headRole: {
    type: 2600,
    widerType: 2400,
    headNoun: 2200,
    possibleType: 1600,
    brand: 1000,
    name: 700,
    attribute: 800,
    category: 1200,
    otherForm: 1200,
    partOfWord: 1200,
  },
  saysItIsWithout: 2500,
  // Where not every word is found, this is shared out too.
  hasWord: 15_000,
  onlyMentioned: -200_000,

  eachDoublingOfLength: -700,
  unaskedAccessory: -2000,
  unaskedNiche: -1200,
  onDeal: 300,
  hasCode: 100_000,

  // For the shortlist.
  asTyped: 1000,
  eachPairSideBySide: 1100,
  eachPairReversed: 400,
  categoryNamesWord: 800,
  categoryIsFullOfIt: 1500,
  repeatedTitle: -3000,
};

/** The part of `hasWord` that is given for a role, where it is not all. */
export const CLOSENESS = {
  otherForm: 0.8,
  partOfWord: 0.5,
  partOfBrand: 0.5,
  mixedCategory: 0.5,
  description: 0.5,
};

/** The part of `headRole` that is given for the last word of a compound, and where not every word is found. */
export const HEAD_SHARE = { ofCompound: 0.3, inCloseMatch: 0.45 };
