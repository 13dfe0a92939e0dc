import { FacetValues } from './facetValues.js';
import { sideBySide } from './phrases.js';
import {
  docOf,
  IntegerList,
  NO_POSTINGS,
  PostingList,
  roleOf,
  union,
  withRoom,
} from './postings.js';
import { ROLE } from './roles.js';
import { UuidColumn } from './uuidColumn.js';
import { Vocabulary } from './vocabulary.js';

const SPARE_ROOM = 1000;
const USUAL_LIST_LENGTH = 12;
const MEMORY_BYTES = 32 * 2 ** 20;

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
  vocabulary = new Vocabulary();
  facetValues = new FacetValues();
  everything = new PostingList();
  deals = new Map();
  #memory = new Map();
  #memoryBytes = 0;

  /** Room for the `expected` products is made at once, since growing into it would leave as much again unused. */
  constructor(expected = 0) {
    const room = expected + SPARE_ROOM;
    this.ids = new UuidColumn(room);
    this.groupIds = new UuidColumn(room);
    this.titleTerms = new IntegerList(new Int32Array(USUAL_LIST_LENGTH * room));
    this.values = new IntegerList(new Int32Array(USUAL_LIST_LENGTH * room));
    // Assigning so many by name would make V8 keep them in a slow dictionary.
    Object.entries(COLUMNS).forEach(([name, Column]) =>
      Object.defineProperty(this, name, {
        value: new Column(room),
        writable: true,
      }),
    );
  }

  /** Takes a group and the dictionary of its segment. */
  addGroup({ id, variants }, dictionary) {
    const group = this.size;
    if (group + variants.length >= this.isListed.length) {
      for (const name of Object.keys(COLUMNS)) {
        this[name] = withRoom(this[name], group + variants.length + 1);
      }
    }
    this.groupIds.replace(group, id);
    variants.forEach(variant => this.#add(variant, group, dictionary));
    this.#textChanged();
  }

  #add(variant, group, dictionary) {
    const doc = this.size++;
    this.remove(this.ids.replace(doc, variant.id));
    this.isListed[doc] = 1;
    this.group[doc] = group;
    this.textHash[doc] = variant.textHash;
    this.titleHash[doc] = variant.titleHash;
    this.sku[doc] = variant.sku;
    this.barcode[doc] = variant.barcode;
    this.isGrocery[doc] = variant.isGrocery;
    this.niches[doc] = variant.niches;
    this.kind[doc] = variant.kind < 0 ? -1 : dictionary.term(variant.kind).id;
    this.everything.push(doc, ROLE.category);
    const { terms, title, labels } = variant;
    for (let at = 0; at < terms.length; at++) {
      dictionary.term(docOf(terms[at])).push(doc, roleOf(terms[at]));
    }
    for (let at = 0; at < title.length; at++) {
      const word = dictionary.titleWord(title[at]);
      word.countUse();
      this.titleTerms.push(word.term.id);
    }
    for (let at = 0; at < labels.length; at++) {
      const value = dictionary.value(labels[at]);
      value.products++;
      value.postings?.push(doc, ROLE.category);
      this.values.push(value.id);
    }
    this.leafCategory[doc] = this.values.items[this.valuesStart[doc]];
    this.titleStart[doc + 1] = this.titleTerms.length;
    this.valuesStart[doc + 1] = this.values.length;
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
    this.#forget();
  }

  #forget() {
    if (this.#memoryBytes > 0) {
      this.#memory.clear();
      this.#memoryBytes = 0;
    }
  }

  /** Keeps what `work()` finds out about the catalogue's words, until they change or its room is used up. */
  remember(key, work) {
    let known = this.#memory.get(key);
    if (known === undefined) {
      known = work();
      if (this.#memoryBytes > MEMORY_BYTES) {
        this.#forget();
      }
      this.#memory.set(key, known);
      this.#memoryBytes += 500 + ((known.postings ?? known).byteLength ?? 0);
    }
    return known;
  }

  groupIdOf(doc) {
    return this.groupIds.at(this.group[doc]);
  }

  titleOf(doc) {
    const ids = this.titleTerms.items.subarray(
      this.titleStart[doc],
      this.titleStart[doc + 1],
    );
    return Array.from(ids, id => this.vocabulary.byId[id]);
  }

  /** The term for what the product is, if its title tells. */
  kindOf(doc) {
    return this.vocabulary.byId[this.kind[doc]];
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
          union([own, sideBySide(this, phrase)]),
        )
      : own;
  }
}
