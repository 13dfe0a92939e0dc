import { stagesWhere } from '../../../../rules/paymentStages.js';
import { cleanTyped } from '../../../../rules/typedInput.js';
import { sql } from '../../../platform/database/index.js';
import { LANGUAGES } from '../../../platform/wording.js';

const EVERY_ROW = 'everyRow';
const SHORTEST_LABEL_START = 3;

const ofPurpose = tag => ({ payment: [tag], refund: [tag], cashback: [tag] });
const ofMethod = tag => ({ payment: [tag], refund: [tag] });

/**
 * The words that rows show and do not store, by their key in wording/. For each kind of row they
 * give the tags, as the SQL function `payment_words` writes them, of the rows that show the word.
 */
const LABELS = {
  order: ofPurpose('order'),
  recharge: ofPurpose('recharge'),
  bill: ofPurpose('bill'),
  flight: ofPurpose('flight'),
  membership: ofPurpose('membership'),
  addMoney: { payment: ['addMoney'] },
  wallet: {
    payment: ['wallet'],
    refund: ['wallet', 'cod'],
    cashback: EVERY_ROW,
  },
  upi: { ...ofMethod('upi'), received: EVERY_ROW },
  card: ofMethod('card'),
  emi: ofMethod('emi'),
  netbanking: ofMethod('netbanking'),
  cod: { payment: ['cod'] },
  store: { payment: ['store'] },
  refund: { refund: EVERY_ROW },
  cashback: { cashback: EVERY_ROW },
  received: { received: EVERY_ROW },
  paid: { payment: ['paid'] },
  pending: { payment: stagesWhere(({ money }) => money === 'unknown') },
  timedOut: { payment: ['timedOut'] },
  failed: { payment: stagesWhere(({ status }) => status === 'failed') },
  refunded: {
    payment: [
      'refunded',
      ...stagesWhere(({ status }) => status === 'refunded'),
    ],
  },
};

export const hasLabel = name => Object.hasOwn(LABELS, name);

// Most people leave out the dot under a Hindi letter.
const plain = text =>
  text.normalize('NFD').replaceAll('\u093c', '').toLowerCase();

const labelWords = ({ wordingIn }) =>
  Object.keys(LABELS).map(name => ({
    rows: LABELS[name],
    words: LANGUAGES.flatMap(language =>
      plain(wordingIn(language)(`history.labels.${name}`)).split(' '),
    ),
  }));

/** The typed words, each with the labels that it starts, in any language. */
export function readSearch(ctx, q = '') {
  const typed = q.split(/\s+/).filter(Boolean);
  const labels = typed.length > 0 ? labelWords(ctx) : [];
  const starts = word => label =>
    word.length >= SHORTEST_LABEL_START &&
    label.words.some(shown => shown.startsWith(plain(word)));
  return typed
    .map(word => {
      const figures = cleanTyped(word).replace(/^(?:₹|rs\.?)|,/gi, '');
      return /^[\d.]*$/.test(figures) ? figures : word;
    })
    .filter(Boolean)
    .map(text => ({
      text,
      labels: labels.filter(starts(text)).map(({ rows }) => rows),
    }));
}

const anyTag = tags => `#(${tags.join('|')}) .*[|]`;

export const IS_REFUNDED = sql`words ~* ${anyTag(LABELS.refunded.payment)}`;

// One pattern, because the planner would not take an `or` to the index. A word with tags needs no escaping.
const matches = (words, text, tags) =>
  tags.length > 0
    ? sql`${words} ~* ${`${anyTag(tags)}|[|].*${text}`}`
    : sql`${words} ilike ${`%|%${text.replace(/[\\%_]/g, '\\$&')}%`}`;

/**
 * The index knows runs of three Latin letters or digits, and the starts of words. Asked for anything
 * else, it would read every user's entries, so that test is made on an expression that it lacks.
 */
function hasWord(kind, { text, labels }) {
  const isReference = /^\d{12}$/.test(text);
  const tags = isReference ? [text] : labels.flatMap(rows => rows[kind] ?? []);
  if (/[a-z\d]{3}/i.test(text)) {
    return matches(sql`words`, text, tags);
  }
  if (/^[a-z\d]/i.test(text)) {
    return matches(sql`words`, ` ${text}`, tags);
  }
  const unindexed = matches(sql`(words || '')`, text, tags);
  return /\P{ASCII}/u.test(text)
    ? sql`words ~* ${anyTag([...tags, 'utf'])} and ${unindexed}`
    : unindexed;
}

/** What a kind of row must satisfy. A word that all such rows show asks nothing of them. */
export const searchConditions = (kind, search) =>
  search
    .filter(({ labels }) => !labels.some(rows => rows[kind] === EVERY_ROW))
    .map(word => hasWord(kind, word));
