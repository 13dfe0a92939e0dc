const SIZE_WORDS = { small: 's', medium: 'm', large: 'l', extra: 'x' };
const SCALES = new Map(
  Object.entries({ kg: 1e3, l: 1e3, tb: 1e3, mb: 1e-3, y: 12, years: 12 }),
);

/** Where a value stands among its kind: XS before S, 6 before 10, 500 g before 1 kg. Null for a colour. */
function magnitudeOf(value) {
  const text = value.toLowerCase();
  const letters = text
    .replace(/small|medium|large|extra/g, word => SIZE_WORDS[word])
    .replace(/[ -]/g, '');
  const size = /^(?:(\d)x|(x*))([sml])$/.exec(letters);
  if (size) {
    const steps = 1 + Number(size[1] ?? size[2].length);
    return ('sml'.indexOf(size[3]) - 1) * steps - 100;
  }
  const [, packs, each] =
    /^(\d+) ?x ?(\d[\d.]* ?(?:k?g|m?l))\b/.exec(text) ?? [];
  if (packs) {
    return packs * magnitudeOf(each);
  }
  const measure =
    /^(?:uk|us|eu|ind|size|pack of|set of)? ?(\d+(?:\.\d+)?)(?: ?- ?\d+)? ?([a-z]*)/.exec(
      text,
    );
  return measure && measure[1] * (SCALES.get(measure[2]) ?? 1);
}

/** Sorts sizes and measures from the smallest. Other values come after them, and stay as they were. */
export const compareOptionValues = (a, b) =>
  (magnitudeOf(a) ?? Number.MAX_VALUE) - (magnitudeOf(b) ?? Number.MAX_VALUE);

const unique = values => [...new Set(values)];

/** Variants by size or measure, and within one by colour and the like. */
export function inNaturalOrder(variants) {
  if (variants.length < 2) {
    return variants;
  }
  const axes = unique(variants.flatMap(({ options }) => Object.keys(options)))
    .map(name => {
      const values = unique(variants.map(({ options }) => options[name] ?? ''));
      values.sort(compareOptionValues);
      const places = new Map(values.map((value, place) => [value, place]));
      return {
        isMeasured: magnitudeOf(values[0]) !== null,
        placeOf: ({ options }) => places.get(options[name] ?? ''),
      };
    })
    .sort((a, b) => b.isMeasured - a.isMeasured);
  return [...variants].sort((a, b) =>
    axes.reduce((order, { placeOf }) => order || placeOf(a) - placeOf(b), 0),
  );
}

/** The variant with that id and those that differ from it in the fewest options, `count` in all. */
export function nearestVariants(variants, id, count) {
  const ordered = inNaturalOrder(variants);
  const home = ordered.findIndex(variant => variant.id === id);
  const chosen = Object.entries(ordered[home].options);
  return ordered
    .map((variant, place) => ({
      variant,
      taps: chosen.filter(([name, value]) => variant.options[name] !== value),
      distance: Math.abs(place - home),
    }))
    .sort((a, b) => a.taps.length - b.taps.length || a.distance - b.distance)
    .slice(0, count)
    .map(({ variant }) => variant);
}
