import { paiseFromDecimal } from '../../../../../rules/money.js';
import { MAX_AMOUNT_P } from '../../../../platform/schemas.js';
import { stem } from './inflections.js';
import { isUnit } from './units.js';
import { fold } from './words.js';

const RUPEES = '(?:₹|rs\\.?|inr|rupees?|rupa?ye|रुपये|रुपए|रु\\.?|/-)';
const SCALES = {
  k: 1e3,
  thousand: 1e3,
  hazar: 1e3,
  hajar: 1e3,
  हजार: 1e3,
  lakh: 1e5,
  lac: 1e5,
  लाख: 1e5,
};
const WORD_START = '(?<![\\p{L}\\p{M}\\d.,])';
const WORD_END = '(?![\\p{L}\\p{M}\\d]|[.,]\\d)';
const AT_MOST = 'under|below|less than|up ?to|within|cheaper than|<=?';
const AT_LEAST = 'above|over|more than|>=?';
const AT_MOST_IN_HINDI =
  '(?:se|ke|से|के) (?:kam|andar|niche|neeche|sast[aei]|कम|अंदर|नीचे|सस्ता|सस्ते|सस्ती)(?: (?:me|mein))?|tak|तक';
const AT_LEAST_IN_HINDI =
  '(?:se|ke|से|के) (?:[jz]yada|upar|oopar|adhik|ज्यादा|ऊपर|अधिक)';

// A smaller bare number is more likely an age or a size: `toys under 5`.
const LEAST_BARE_PRICE_P = 2000;

const amount = name =>
  `(?:${RUPEES} ?)?(?<${name}>\\d[\\d,]*(?:\\.\\d+)?)` +
  `(?: ?(?<${name}Scale>${Object.keys(SCALES).join('|')}))?(?: ?${RUPEES})?`;
const [MIN, MAX] = [amount('min'), amount('max')];

const phrase = pattern =>
  new RegExp(`${WORD_START}(?:price )?${pattern}${WORD_END}`, 'gu');

const NAMES_MONEY = new RegExp(
  `${RUPEES}|price|between|bee?ch|बीच|tak|तक|\\dk|000\\D+[\\d,]+000`,
);

const PHRASES = [
  {
    pattern: phrase(
      `(?:between |from )?${MIN} ?(?:and|to|-|se|से) ?${MAX}(?: (?:ke bee?ch|के बीच|tak|तक))?`,
    ),
    mustNameMoney: true,
  },
  { pattern: phrase(`(?:${AT_MOST}) ?${MAX}`) },
  { pattern: phrase(`(?:${AT_LEAST}) ?${MIN}`) },
  { pattern: phrase(`${MAX} (?:${AT_MOST_IN_HINDI})`) },
  { pattern: phrase(`${MIN} (?:${AT_LEAST_IN_HINDI})`) },
];

function limitsIn({ min, max, maxScale, minScale }) {
  const paise = (digits, scale) =>
    paiseFromDecimal(digits) * (SCALES[scale] ?? 1);
  if (!min || !max) {
    return min
      ? { minPriceP: paise(min, minScale) }
      : { maxPriceP: paise(max, maxScale) };
  }
  // In `10-15k` both are thousands.
  const sharedScale = paise(min) < paise(max) ? maxScale : undefined;
  const ends = [paise(min, minScale ?? sharedScale), paise(max, maxScale)];
  return { minPriceP: Math.min(...ends), maxPriceP: Math.max(...ends) };
}

function isPrice(match, mustNameMoney) {
  const after = match.input.slice(match.index + match[0].length);
  const nextWord = /[\p{L}\p{M}]*/u.exec(after.trim())[0];
  const namesMoney = NAMES_MONEY.test(match[0]);
  const leastP = namesMoney ? 1 : LEAST_BARE_PRICE_P;
  return (
    (namesMoney || !mustNameMoney) &&
    (nextWord === 'in' || !isUnit(stem(nextWord))) &&
    Object.values(limitsIn(match.groups)).every(
      priceP => priceP >= leastP && priceP <= MAX_AMOUNT_P,
    )
  );
}

/** Takes `under 2000` or `2000 se kam` out of a query. Gives the rest, and the limits in paise. */
export function takePriceLimits(query) {
  let rest = fold(query).replace(/\s+/g, ' ');
  const limits = {};
  const phrases = [];
  for (const { pattern, mustNameMoney } of /\d/.test(rest) ? PHRASES : []) {
    const match = [...rest.matchAll(pattern)].find(candidate =>
      isPrice(candidate, mustNameMoney),
    );
    if (match) {
      Object.assign(limits, limitsIn(match.groups));
      phrases.push(match[0]);
      rest = `${rest.slice(0, match.index)} ${rest.slice(match.index + match[0].length)}`;
    }
  }
  return { rest, limits, phrases };
}
