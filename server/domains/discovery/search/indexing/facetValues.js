import { fold, termsOf } from '../text/words.js';
import { IntegerList, PostingList } from './postings.js';

export const nameKey = name => fold(name).replace(/\s+/g, ' ').trim();

const ATTRIBUTE = 'attribute ';
const WITHIN = 'within ';

/** The facets whose values come from the catalogue. */
export const FACET = {
  brand: 'brand',
  category: 'category',
  subcategory: 'subcategory',
  subcategoryOf: category => WITHIN + nameKey(category),
  attribute: name => ATTRIBUTE + name,
};

/** A leaf category is a subcategory of one category. Its name is empty for what is directly in the category. */
export const isLeafFacet = facet => facet.startsWith(WITHIN);

/** Each brand, category and attribute value, as `{id, facet, name, products}`. Case makes no difference. */
export class FacetValues {
  byId = [];
  brandPhrases = new Set();
  /** By a value's id, that of its facet. Counting reads it for every match. */
  facetIdOfValue = new IntegerList();
  #byKey = new Map();
  #byLabel = new Map();
  #facetIds = new Map();

  get(facet, name) {
    return this.#byKey.get(`${nameKey(facet)}\t${nameKey(name)}`);
  }

  idOfFacet(facet) {
    return this.#facetIds.get(facet) ?? -1;
  }

  categoryOf(leaf) {
    return this.get(FACET.category, leaf.facet.slice(WITHIN.length));
  }

  /** A label is a facet and a name, with a tab between them. */
  add(label) {
    let value = this.#byLabel.get(label);
    if (!value) {
      const [facet, name] = label.split('\t');
      value = this.get(facet, name) ?? this.#create(facet, name);
      this.#byLabel.set(label, Object.assign(value, { name }));
    }
    return value;
  }

  #create(facet, name) {
    const isScope = facet === FACET.category || facet === FACET.subcategory;
    const attribute = facet.startsWith(ATTRIBUTE)
      ? facet.slice(ATTRIBUTE.length)
      : null;
    const value = {
      id: this.byId.length,
      facet,
      name,
      products: 0,
      attribute,
      isLeaf: isLeafFacet(facet),
      terms: attribute ? null : termsOf(name || facet.slice(WITHIN.length)),
      postings: isScope ? new PostingList() : null,
    };
    if (!this.#facetIds.has(facet)) {
      this.#facetIds.set(facet, this.#facetIds.size);
    }
    this.facetIdOfValue.push(this.idOfFacet(facet));
    this.byId.push(value);
    this.#byKey.set(`${nameKey(facet)}\t${nameKey(name)}`, value);
    if (facet === FACET.brand) {
      this.brandPhrases.add(value.terms.join(' '));
    }
    return value;
  }
}
