const UNITS = [
  { spelt: /^(kgs?|kilos?)$/, unit: 'kg', share: 1 },
  { spelt: /^(g|gms?|grams?)$/, unit: 'kg', share: 1000 },
  { spelt: /^(l|ltrs?|litres?|liters?)$/, unit: 'litre', share: 1 },
  { spelt: /^ml$/, unit: 'litre', share: 1000 },
  { spelt: /^(pcs?|pieces?)$/, unit: 'piece', share: 1 },
];

const MEASURE = /(\d*\.?\d+) ?([a-z]+)/g;
const MULTIPLE = /(\d+) ?[x×] ?(?=\d)|(?:pack of|set of| [x×]) ?(\d+)\b/g;
// A range, a fraction, a free extra or a combo has no one quantity.
const UNSURE = /\d ?(?:[-–/]|to) ?\d|\d,\d|\+|\b(?:combo|extra|buy|each)\b/;

function quantityIn(text) {
  const measures = [...text.matchAll(MEASURE)].flatMap(([, number, word]) =>
    UNITS.filter(({ spelt }) => spelt.test(word)).map(({ unit, share }) => ({
      unit,
      amount: number / share,
    })),
  );
  const multiples = [...text.matchAll(MULTIPLE)];
  if (measures.length !== 1 || multiples.length > 1 || UNSURE.test(text)) {
    return null;
  }
  const [{ unit, amount }] = measures;
  const [, before, after] = multiples[0] ?? [];
  return { unit, amount: amount * (before ?? after ?? 1) };
}

/**
 * What a kilogram, a litre or a piece costs, as `{unit, priceP}`. The pack is read from the options,
 * or from the title of a product that has none. Null where it is missing or open to doubt.
 */
export function unitPrice({ title, options, priceP }) {
  const pack = Object.values(options).join(', ');
  const quantity = quantityIn((pack || title).toLowerCase());
  const isOnePiece = quantity?.unit === 'piece' && quantity.amount === 1;
  return quantity?.amount > 0 && !isOnePiece
    ? { unit: quantity.unit, priceP: Math.round(priceP / quantity.amount) }
    : null;
}
