import { LISTENING_AGAIN } from '../../../../platform/database/index.js';
import { badField, conflict, found } from '../../../../platform/errors.js';
import { newId } from '../../../../platform/ids.js';
import { addTo } from '../text/wordLists.js';
import { LONGEST_PHRASE, phraseOf, phrasesIn, termsOf } from '../text/words.js';

export const SYNONYMS_CHANGED = 'synonymsChanged';

const MAX_SYNONYMS = 1000;

export const listSynonyms = ({ db }) =>
  db.many`select id, phrase, meaning from search_synonyms order by id desc`;

/** Keeps in `byPhrase` what staff have said that each phrase also means. */
export async function followSynonyms(ctx) {
  let loading = Promise.resolve();
  const synonyms = {
    byPhrase: new Map(),
    // In turn, so that an earlier read cannot overwrite a later one.
    reload: () =>
      (loading = loading
        .then(load)
        .catch(err => ctx.log.warn({ err }, 'could not read the synonyms'))),
  };
  async function load() {
    const byPhrase = new Map();
    for (const { phrase, meaning } of await listSynonyms(ctx)) {
      addTo(byPhrase, phraseOf(phrase), phrasesIn(meaning));
    }
    synonyms.byPhrase = byPhrase;
  }
  ctx.db.subscribe(SYNONYMS_CHANGED, synonyms.reload);
  ctx.db.subscribe(LISTENING_AGAIN, synonyms.reload);
  await synonyms.reload();
  return synonyms;
}

/** Makes a search for `phrase` also find `meaning`, which may be several with commas between. It replaces an earlier meaning. */
export async function saveSynonym({ db }, { phrase, meaning }) {
  const { length } = termsOf(phrase);
  if (length === 0 || length > LONGEST_PHRASE) {
    throw badField(
      'phrase',
      'badPhrase',
      `Type one to ${LONGEST_PHRASE} words.`,
    );
  }
  if (!phrasesIn(meaning).some(other => other !== phraseOf(phrase))) {
    throw badField(
      'meaning',
      'badMeaning',
      'Type the other words that your products use for it.',
    );
  }
  const tidy = text => text.toLowerCase().replace(/\s+/g, ' ').trim();
  const saved = await db.one`
    insert into search_synonyms select ${newId()}, ${tidy(phrase)}, ${tidy(meaning)}
    where (select count(*) from search_synonyms where phrase <> ${tidy(phrase)}) < ${MAX_SYNONYMS}
    on conflict (phrase) do update set meaning = excluded.meaning returning *`;
  if (!saved) {
    throw conflict(
      'tooManySynonyms',
      `There can be ${MAX_SYNONYMS} synonyms. Remove one first.`,
    );
  }
  db.publish(SYNONYMS_CHANGED, {});
  return saved;
}

export async function removeSynonym({ db }, id) {
  const removed = found(
    await db.one`delete from search_synonyms where id = ${id} returning *`,
    'synonym',
  );
  db.publish(SYNONYMS_CHANGED, {});
  return removed;
}
