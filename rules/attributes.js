const bySpelling = (text, more = {}) =>
  new Map([
    ...text.split(/\s+/).map(word => [word.toLowerCase(), word]),
    ...Object.entries(more).flatMap(([word, others]) =>
      others.split(' ').map(other => [other, word]),
    ),
  ]);

const UNITS = bySpelling(
  'g kg mg ml GB TB MB MP mAh Hz GHz MHz mm cm ft kW rpm pcs',
  {
    g: 'gm gms gram grams',
    kg: 'kgs',
    L: 'l ltr ltrs litre litres liter liters',
    W: 'w watt watts',
    V: 'v volt volts',
  },
);

const FIXED_WORDS = bySpelling(
  `a and by for in of on or the to with x
  ABS AC AMOLED BPA DC EU EVA HD HDD HDMI iOS IPS LCD LED LTE MDF OLED OS PU PVC QLED RAM RO ROM
  SIM SPF SSD TPU TV UK US USB UV`,
);

const LETTER_SIZE = /^(\d?x*[sl]|m)$/;
// 5G is a network, and 32W 34L a waist and a leg.
const NOT_A_MEASURE = /^([2-5]G|[2-4]\d[WL])$/;
const LONGEST_NAME_WORDS = 4;

const spaced = text => text.replace(/\s+/g, ' ').trim();

const withUnits = text =>
  text.replace(
    /(^|[\s(/,+x-])(\d+(?:\.\d+)?) ?([a-z]+)\b/gi,
    (whole, before, number, unit) =>
      UNITS.has(unit.toLowerCase()) &&
      !NOT_A_MEASURE.test(whole.slice(before.length))
        ? `${before}${number} ${UNITS.get(unit.toLowerCase())}`
        : whole,
  );

const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

function inTitleCase(word, at, text) {
  const lower = word.toLowerCase();
  if (/\d[ -]$/.test(text.slice(0, at))) {
    return UNITS.get(lower) ?? FIXED_WORDS.get(lower) ?? lower;
  }
  if (LETTER_SIZE.test(lower) || text.length === 1) {
    return word.toUpperCase();
  }
  if (/\d|[a-z][A-Z]/.test(word) || word === 'A') {
    return word;
  }
  const fixed = FIXED_WORDS.get(lower);
  return !fixed || (at === 0 && fixed === lower) ? capitalised(lower) : fixed;
}

/** One spelling for a value: `navy blue` is `Navy Blue` and `4gb` is `4 GB`. A sentence keeps its letter case. */
export function tidyAttributeValue(value) {
  const text = withUnits(spaced(value));
  const isSentence =
    text.includes(', ') || text.split(' ').length > LONGEST_NAME_WORDS;
  return isSentence
    ? capitalised(text)
    : text.replace(/[A-Za-zÀ-ÖØ-öø-ÿ\d'’]+/g, inTitleCase);
}

const NAMES = bySpelling('Colour', {
  Colour: 'color colors colours',
  Flavour: 'flavor',
  Size: 'sizes',
});

/** `sleeve_length` is `Sleeve length`, and `COLOR` is `Colour`. */
export function tidyAttributeName(name) {
  const lower = spaced(name.replace(/_/g, ' ')).toLowerCase();
  return (
    NAMES.get(lower) ??
    capitalised(lower.replace(/[a-z]+/g, word => FIXED_WORDS.get(word) ?? word))
  );
}

const GENDERS = bySpelling('Unisex', {
  Men: "m male man mens men's men’s gents",
  Women: "f w female woman womens women's women’s ladies",
  Boys: "boy boy's boys'",
  Girls: "girl girl's girls'",
});

/** Tidies each name and value. A null, which removes an attribute, stays one. */
export const tidyAttributes = attributes =>
  Object.fromEntries(
    Object.entries(attributes).map(([given, value]) => {
      const name = tidyAttributeName(given);
      const gender = name === 'Gender' && GENDERS.get(value?.toLowerCase());
      return [name, gender || (value && tidyAttributeValue(value))];
    }),
  );

const FIRST = `Display, Memory, Storage, Processor, Cameras, Battery,
  Material, Fabric, Fit, Sleeve, Pattern`.split(/,\s+/);
const LAST = ['In the box', 'Warranty'];

const placeOf = name =>
  FIRST.includes(name)
    ? FIRST.indexOf(name) - FIRST.length
    : LAST.indexOf(name) + 1;

/** The same attributes, with those that shoppers look for first at the top. */
export const inReadingOrder = attributes =>
  Object.fromEntries(
    Object.entries(attributes).sort(
      ([a], [b]) => placeOf(a) - placeOf(b) || (a < b ? -1 : 1),
    ),
  );
