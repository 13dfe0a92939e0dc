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

function inUsualUnit(amount, unit) {
  if (amount >= 1000 && THOUSANDFOLD.has(unit)) {
    return [amount / 1000, THOUSANDFOLD.get(unit)];
  }
  if (amount < 1 && THOUSANDTH.has(unit)) {
    return [Math.round(amount * 1000), THOUSANDTH.get(unit)];
  }
  return [amount, unit];
}

/** Gives `1000 gms`, `1.0 kilo` and `1 kg` the same terms. */
export function normaliseQuantities(words) {
  for (let at = 1; at < words.length; at++) {
    const [amount, unit] = [words[at - 1], words[at]];
    if (UNITS.has(unit.term) && /^\d/.test(amount.term)) {
      unit.term = UNITS.get(unit.term);
      if (/^[\d.]{1,9}$/.test(amount.term)) {
        const usual = inUsualUnit(Number(amount.term), unit.term);
        [amount.term, unit.term] = usual.map(String);
      }
    }
  }
  return words;
}
