import { remembering } from '../../../../platform/remembering.js';
import { negatedIn } from '../text/negation.js';
import {
  capacitiesIn,
  lineageOf,
  typeBySpecification,
  typeNamed,
} from '../text/productTypes.js';
import { COLOURS, headOf, readTitle } from '../text/titles.js';
import { termsOf } from '../text/words.js';

/** What a term can be to a product. Where it is several of these, the first counts. */
export const ROLES = [
  'type',
  'widerType',
  'headNoun',
  'possibleType',
  'negated',
  'brand',
  'name',
  'attribute',
  'category',
  'detail',
  'partOfBrand',
  'purpose',
  'mixedCategory',
  'description',
  // Only close matches give these.
  'otherForm',
  'partOfWord',
];

export const ROLE = Object.fromEntries(ROLES.map((name, role) => [name, role]));

/** Whom a product can be for, and whom each implies. */
export const AUDIENCES = new Map(
  Object.entries({
    men: [],
    women: [],
    kid: [],
    baby: [],
    unisex: ['men', 'women'],
    boy: ['kid'],
    girl: ['kid'],
  }),
);

// Variants and neighbouring products repeat most of their text.
const termsIn = remembering(termsOf);
const FEW = 20;
const titleUnder = remembering(
  brand => remembering(title => readTitle(title, termsIn(brand)), 1),
  FEW,
);

const isStatedFact = term => COLOURS.has(term) || AUDIENCES.has(term);

const readDescription = remembering(description => {
  // Exports often lose the breaks between a description's lines: "zip closureMachine wash".
  const text = description.replace(/[A-Z][a-z](?<=[a-z]{2}..)/g, '. $&');
  return {
    terms: termsOf(text).filter(term => !isStatedFact(term)),
    negated: negatedIn(text),
  };
}, FEW);

/** Rice that is filed under "Atta, rice & dal" is not atta, so such a category is `mixed`. */
const readCategory = remembering(name => {
  const terms = termsOf(name);
  const { type } = headOf(terms);
  return /[,&/]| and /i.test(name)
    ? { own: [], mixed: terms }
    : { own: [...terms, ...typeTerms(type)], mixed: [], type };
});

const typeTerms = remembering(type =>
  type ? lineageOf(type).map(({ term }) => term) : [],
);

// Several times quicker than `flat`, which shows over a whole catalogue.
export const joined = lists => [].concat(...lists);

// A "blue & red" saree is mainly blue.
const SECOND_COLOUR = new RegExp(
  `\\b(?:${[...COLOURS].join('|')})\\S* (?:&|and) (\\S+ \\S+)`,
  'i',
);

/** A spring onion may do for an onion, since both are vegetables. */
const areSiblings = (type, other) =>
  type?.parents.some(parent => other?.parents.includes(parent));

const isClothing = type => typeTerms(type).includes('clothing');

/** A "kurta with palazzos" is a set, though it does not say so. */
const isOutfit = (type, title) =>
  isClothing(type) &&
  isClothing(headOf(termsOf(title.split(/ with /i)[1])).type);

export const factsOf = ({ attributes, options }) =>
  Object.assign({}, attributes, options);

export const placesOf = ({ category, subcategory, otherCategories }) => [
  { category, subcategory },
  ...otherCategories,
];

/** What each of a product's terms is to it. */
export function termsByRole(product) {
  const facts = factsOf(product);
  const values = Object.values(facts);
  const capacities = capacitiesIn(facts);
  const brand = termsIn(product.brand);
  const negated = negatedIn(
    [product.title, product.brand, ...values].join(' | '),
  );
  const title = titleUnder(product.brand)(product.title);
  const { name, head, possible, details, purpose } = title;
  const stated = joined([...values, capacities, product.keywords].map(termsIn));
  const inTitle = [...name, ...details, ...purpose];
  const categories = joined(placesOf(product).map(Object.values)).map(
    readCategory,
  );
  const isUnnamed =
    !title.type && !possible && !categories.some(category => category.type);
  const type =
    isUnnamed && capacities
      ? typeBySpecification(`${product.title} ${capacities}`)
      : title.type;
  const description = readDescription(product.description);
  const secondColours = termsOf(SECOND_COLOUR.exec(product.title)?.[1]).filter(
    term => COLOURS.has(term),
  );
  // A T-shirt "for men & boys" is mainly for men.
  const audience = inTitle.find(term => AUDIENCES.has(term));
  const isForAdults = /^(wo)?men$/.test(audience);
  const secondary = [
    ...secondColours,
    ...inTitle.filter(
      term => isForAdults && AUDIENCES.get(term)?.includes('kid'),
    ),
  ];
  const isMain = term => !secondary.includes(term);
  // Where a file has no brands, its titles start with them.
  const likelyBrand =
    brand.length > 0
      ? brand
      : name.slice(0, 1).filter(term => !typeNamed(term));
  return {
    type: typeTerms(type).slice(0, 1),
    widerType: typeTerms(type),
    // The salt of "bath salt" names a type that this product is not.
    headNoun: head && !(type && typeNamed(head)) ? [head] : [],
    possibleType: areSiblings(type, typeNamed(head))
      ? [head]
      : typeTerms(possible),
    negated: [
      ...negated,
      ...description.negated.filter(term => !inTitle.includes(term)),
    ],
    brand: likelyBrand.filter(term => brand.length === 1 || !typeNamed(term)),
    name: name.filter(isMain),
    attribute: [
      ...stated.filter(isMain),
      ...inTitle.filter(isStatedFact).filter(isMain),
      ...(isOutfit(type, product.title) ? ['set'] : []),
      ...joined(
        [...inTitle, ...stated]
          .filter(term => AUDIENCES.has(term) && isMain(term))
          .map(term => AUDIENCES.get(term)),
      ),
    ],
    // A "women's wallet" is not for men, wherever it is filed.
    category: joined(categories.map(({ own }) => own)).filter(
      term => !audience || !AUDIENCES.has(term),
    ),
    detail: details.filter(isMain).concat(secondColours),
    partOfBrand: brand,
    purpose: [...purpose, ...secondary],
    mixedCategory: joined(categories.map(({ mixed }) => mixed)),
    description: description.terms,
  };
}
