import { stem } from '../text/inflections.js';
import { TYPE_WORDS } from '../text/productTypes.js';
import { soundOf, unvoiced } from '../text/sounds.js';
import { isNumber } from '../text/words.js';
import { PostingList } from './postings.js';

class Term extends PostingList {
  constructor(id, text) {
    super();
    this.id = id;
    this.text = text;
    this.word = text;
    this.lead = 0;
  }

  /** Keeps in `word` the way that most titles write the term, by Boyer and Moore's majority vote. */
  voteFor(word) {
    this.word = this.lead === 0 ? word : this.word;
    this.lead += word === this.word ? 1 : -1;
  }
}

function fileUnder(map, key, term) {
  if (!map.has(key)) {
    map.set(key, []);
  }
  map.get(key).push(term);
}

/** Every term with its posting list. Words can also be found by their start and by their sound. */
export class Vocabulary {
  byId = [];
  #byText = new Map();
  #byTitleWord = new Map();
  #byInitial = new Map();
  #bySound = new Map();

  // So that a misspelt thing that the shop lacks is not taken for another that it has.
  constructor() {
    TYPE_WORDS.forEach(text => this.add(text));
  }

  get(text) {
    return this.#byText.get(text);
  }

  add(text) {
    let term = this.#byText.get(text);
    if (!term) {
      term = new Term(this.byId.length, text);
      this.byId.push(term);
      this.#byText.set(text, term);
      if (!isNumber(text) && !text.includes(' ')) {
        fileUnder(this.#byInitial, text[0], term);
        fileUnder(this.#bySound, unvoiced(soundOf(text)), term);
      }
    }
    return term;
  }

  addTitleWord(word) {
    let term = this.#byTitleWord.get(word);
    if (!term) {
      term = this.add(isNumber(word) ? word : stem(word));
      term.voteFor(word);
      this.#byTitleWord.set(word, term);
    }
    return term;
  }

  startingWith(start) {
    return (this.#byInitial.get(start[0]) ?? []).filter(({ text }) =>
      text.startsWith(start),
    );
  }

  soundingLike(sound) {
    return this.#bySound.get(unvoiced(sound)) ?? [];
  }
}
