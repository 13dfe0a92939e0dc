import { LRUCache } from 'lru-cache';
import { FacetValues } from './facetValues.js';
import {
  docOf,
  IntegerList,
  intersection,
  NO_POSTINGS,
  posting,
  PostingList,
  ROLE,
  ROLES,
  union,
  withRoom,
} from './postings.js';
import { KeyColumn, UuidColumn } from './uuidColumn.js';
import { Vocabulary } from './vocabulary.js';

const MEMORY_BYTES = 48 * 2 ** 20;

const COLUMNS = {
  isListed: Uint8Array,
  // The first document of its group of variants, which all stand together.
  group: Int32Array,
  // From the analyser.
  textHash: Int32Array,
  titleHash: Int32Array,
  sku: Float64Array,
  barcode: Float64Array,
  isGrocery: Uint8Array,
  niches: Uint8Array,
  kind: Int32Array,
  leafCategory: Int32Array,
  // Where its part of `titleTerms` and of `values` starts. The next document's start is its end.
  titleStart: Int32Array,
  valuesStart: Int32Array,
  // From offers.js.
  priceP: Int32Array,
  mrpP: Int32Array,
  isInStock: Uint8Array,
  primeEligible: Uint8Array,
  hasDeal: Uint8Array,
  hasPicture: Uint8Array,
  rating: Float32Array,
  ratingCount: Int32Array,
  salesDoublings: Uint8Array,
  createdAt: Float64Array,
  staticRank: Float32Array,
  steps: Int32Array,
};

/**
 * The products on sale. Each variant is a document, known by its number `doc`, and each fact about
 * them a column: `index.priceP[doc]`. A product whose text changes is added again under a new number.
 */
export class SearchIndex {
  size = 0;
  removals = 0;
  /** Rises with every change. */
  revision = 0;
  ids = new KeyColumn();
  groupIds = new UuidColumn();
  vocabulary = new Vocabulary();
  facetValues = new FacetValues();
  everything = new PostingList();
  titleTerms = new IntegerList();
  values = new IntegerList();
  deals = new Map();
  #memory = new LRUCache({
    maxSize: MEMORY_BYTES,
    sizeCalculation: known =>
      1000 + ((known.postings ?? known).byteLength ?? 0),
  });

  constructor() {
    Object.entries(COLUMNS).forEach(([name, Column]) =>
      Object.defineProperty(this, name, {
        value: new Column(1),
        writable: true,
      }),
    );
  }

  /** Each variant has what `analyse` gave for it, less the fields that are the same as the one before. */
  addGroup(groupId, variants) {
    const group = this.size;
    if (group + variants.length >= this.isListed.length) {
      Object.keys(COLUMNS).forEach(
        name =>
          (this[name] = withRoom(this[name], group + variants.length + 1)),
      );
    }
    const { vocabulary, facetValues } = this;
    const read = (list, add) => (list === '' ? [] : list?.split('\n').map(add));
    const addTerm = text => vocabulary.add(text);
    const addValue = label => facetValues.add(label);
    let last;
    for (const variant of variants) {
      last = {
        id: variant.id,
        groupId,
        group,
        textHash: variant.textHash ?? last.textHash,
        titleHash: variant.titleHash ?? last.titleHash,
        sku: variant.sku ?? last.sku,
        barcode: variant.barcode ?? last.barcode,
        isGrocery: variant.isGrocery ?? last.isGrocery,
        niches: variant.niches ?? last.niches,
        kind: read(variant.kind, addTerm) ?? last.kind,
        title:
          read(variant.title, word => vocabulary.addTitleWord(word)) ??
          last.title,
        places: read(variant.places, addValue) ?? last.places,
        facts: read(variant.facts, addValue) ?? last.facts,
        terms: ROLES.map(
          (name, role) => read(variant[name], addTerm) ?? last.terms[role],
        ),
      };
      this.#add(last);
    }
  }

  #add(variant) {
    this.remove(this.ids.find(variant.id));
    const doc = this.size++;
    this.ids.set(doc, variant.id);
    this.groupIds.set(doc, variant.groupId);
    this.isListed[doc] = 1;
    this.group[doc] = variant.group;
    this.textHash[doc] = variant.textHash;
    this.titleHash[doc] = variant.titleHash;
    this.sku[doc] = variant.sku;
    this.barcode[doc] = variant.barcode;
    this.isGrocery[doc] = Number(variant.isGrocery);
    this.niches[doc] = variant.niches;
    this.kind[doc] = variant.kind[0]?.id ?? -1;
    this.leafCategory[doc] = variant.places[0].id;
    for (let role = 0; role < ROLES.length; role++) {
      for (const term of variant.terms[role]) {
        term.push(posting(doc, role));
      }
    }
    this.everything.push(posting(doc, ROLE.category));
    variant.title.forEach(term => this.titleTerms.push(term.id));
    for (const value of variant.places.concat(variant.facts)) {
      value.products++;
      value.postings?.push(posting(doc, ROLE.category));
      this.values.push(value.id);
    }
    this.titleStart[doc + 1] = this.titleTerms.length;
    this.valuesStart[doc + 1] = this.values.length;
    this.#textChanged();
  }

  remove(doc) {
    if (doc >= 0 && this.isListed[doc]) {
      this.isListed[doc] = 0;
      this.removals++;
      this.hasDeal[doc] = 0;
      this.deals.delete(doc);
      this.valuesOf(doc).forEach(value => value.products--);
      this.#textChanged();
    }
  }

  #textChanged() {
    this.revision++;
    if (this.#memory.size > 0) {
      this.#memory.clear();
    }
  }

  /** Keeps what `work()` finds out about the catalogue's words, until they change. */
  remember(key, work) {
    let known = this.#memory.get(key);
    if (known === undefined) {
      this.#memory.set(key, (known = work()));
    }
    return known;
  }

  titleOf(doc) {
    const ids = this.titleTerms.items.subarray(
      this.titleStart[doc],
      this.titleStart[doc + 1],
    );
    return Array.from(ids, id => this.vocabulary.byId[id]);
  }

  valuesOf(doc) {
    const ids = this.values.items.subarray(
      this.valuesStart[doc],
      this.valuesStart[doc + 1],
    );
    return Array.from(ids, id => this.facetValues.byId[id]);
  }

  variantCountOf(doc) {
    let count = 0;
    for (
      let at = this.group[doc];
      at < this.size && this.group[at] === this.group[doc];
      at++
    ) {
      count += this.isListed[at];
    }
    return count;
  }

  /** The documents whose `sku` or `barcode` is this code. */
  withCode(column, code) {
    const docs = [];
    for (let doc = -1; (doc = this[column].indexOf(code, doc + 1)) >= 0;) {
      docs.push(doc);
    }
    return docs.filter(doc => this.isListed[doc]);
  }

  /** The postings of a term, or of several that stand side by side in a title. */
  postingsOf(phrase) {
    const own = this.vocabulary.get(phrase)?.read(this) ?? NO_POSTINGS;
    return /^\D.* /.test(phrase)
      ? this.remember(`phrase ${phrase}`, () =>
          union([own, this.#sideBySide(phrase)]),
        )
      : own;
  }

  #sideBySide(phrase) {
    const terms = phrase.split(' ').map(text => this.vocabulary.get(text));
    if (terms.includes(undefined)) {
      return NO_POSTINGS;
    }
    const { items } = this.titleTerms;
    const isInTitle = doc => {
      for (
        let at = this.titleStart[doc];
        at + terms.length <= this.titleStart[doc + 1];
        at++
      ) {
        if (
          items[at] === terms[0].id &&
          terms.every(({ id }, step) => items[at + step] === id)
        ) {
          return true;
        }
      }
      return false;
    };
    const [first, last] = [terms[0].read(this), terms.at(-1).read(this)];
    const found = intersection(last, first).filter(entry =>
      isInTitle(docOf(entry)),
    );
    return union([found, intersection(first, found)]);
  }
}
