// A unit, then the other ways of writing it after a number.
const UNIT_SPELLINGS = `
  kg kilo kilogram किलो किग्रा किलोग्राम
  gram g gm gr grm ग्राम
  litre l lt ltr liter लीटर
  ml millilitre milliliter मिली
  inch in इंच
  feet ft foot फुट फीट
  metre meter mtr मीटर
  cm centimetre centimeter
  mm millimetre millimeter
  gallon gal
  ounce oz
  pound lb
  quart qt
  watt w वाट
  volt v
  piece pc pce पीस
  pack pk
  year yr साल
  ton टन
  gb जीबी
  tb
  mah
  mp
  hz
  month
  star`;

const UNITS = new Map(
  UNIT_SPELLINGS.trim()
    .split('\n')
    .map(line => line.trim().split(' '))
    .flatMap(spellings => spellings.map(spelling => [spelling, spellings[0]])),
);

const THOUSANDFOLD = new Map([
  ['gram', 'kg'],
  ['ml', 'litre'],
]);
const THOUSANDTH = new Map([...THOUSANDFOLD].map(pair => pair.reverse()));

export const isUnit = term => UNITS.has(term);

const USUAL_UNITS = [...new Set(UNITS.values())];

export const withEachUnit = number =>
  USUAL_UNITS.map(unit => `${number} ${unit}`);

/** The index has `500 gms` as `500 gram`, where `gms` alone must still find it. */
export const asUnit = term =>
  term.length > 1 && isUnit(term) && UNITS.get(term) !== term
    ? [UNITS.get(term)]
    : [];

const AMOUNTS_IN_WORDS = new Map(
  Object.entries({
    0.25: '1/4 quarter pav paav पाव',
    0.5: '1/2 half aadha adha आधा',
    1: 'one ek एक',
    1.5: 'dedh डेढ',
    2: 'two do दो',
    2.5: 'dhai ढाई',
    3: 'three teen तीन',
    4: 'four char chaar चार',
    5: 'five panch paanch पांच',
    10: 'ten das दस',
  }).flatMap(([amount, names]) => names.split(' ').map(name => [name, amount])),
);

function inUsualUnit(amount, unit) {
  if (amount >= 1000 && THOUSANDFOLD.has(unit)) {
    return [amount / 1000, THOUSANDFOLD.get(unit)];
  }
  if (amount < 1 && THOUSANDTH.has(unit)) {
    return [Math.round(amount * 1000), THOUSANDTH.get(unit)];
  }
  return [amount, unit];
}

function quantityOf(amount, unitWord) {
  const unit = UNITS.get(unitWord.term);
  const digits =
    ((THOUSANDTH.has(unit) || unit === 'ton') &&
      AMOUNTS_IN_WORDS.get(amount.word)) ||
    amount.term;
  if (amount.parts || !/^\d/.test(digits)) {
    return null;
  }
  const parts = /^[\d.]{1,9}$/.test(digits)
    ? inUsualUnit(Number(digits), unit).map(String)
    : [digits, unit];
  const term = parts.join(' ');
  return { word: `${amount.word} ${unitWord.word}`, term, parts };
}

/** Makes one word of `1000 gms`, `ek kilo` or `1 kg`, whose term is `1 kg` and whose `parts` are `1` and `kg`. */
export function joinQuantities(words) {
  const joined = [];
  for (const word of words) {
    const quantity =
      joined.length > 0 && isUnit(word.term) && quantityOf(joined.at(-1), word);
    if (quantity) {
      joined.pop();
    }
    joined.push(quantity || word);
  }
  return joined;
}
