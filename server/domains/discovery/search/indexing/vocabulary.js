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
    this.wordUses = 0;
  }
}

/** One way that titles write a term. */
class TitleWord {
  #uses = 0;

  constructor(word, term) {
    this.word = word;
    this.term = term;
  }

  /** The commonest becomes the term's `word`. A tie goes by the alphabet, so that every process agrees. */
  countUse() {
    const { word, term } = this;
    const uses = ++this.#uses;
    if (uses > term.wordUses || (uses === term.wordUses && word > term.word)) {
      term.word = word;
      term.wordUses = uses;
    }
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
  #titleWords = new Map();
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
    let known = this.#titleWords.get(word);
    if (!known) {
      known = new TitleWord(word, this.add(isNumber(word) ? word : stem(word)));
      this.#titleWords.set(word, known);
    }
    return known;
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
