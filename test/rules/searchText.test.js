import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatRupees } from '../../rules/index.js';
import { Vocabulary } from '../../server/domains/discovery/search/indexing/vocabulary.js';
import { transliterations } from '../../server/domains/discovery/search/query/spelling.js';
import { takePriceLimits } from '../../server/domains/discovery/search/text/prices.js';
import { readTitle } from '../../server/domains/discovery/search/text/titles.js';
import {
  termsOf,
  wordsOf,
} from '../../server/domains/discovery/search/text/words.js';

const pairs = table =>
  table
    .trim()
    .split(/\s*[\n|]\s*/)
    .map(pair => pair.split(' = '));

test('ways of writing one thing have the same terms', () => {
  const alike = pairs(`
    shoes = shoe | watches = watch | dresses = dress | batteries = battery | hoodies = hoodie
    tomatoes = tomato | knives = knife | shelves = shelf | boxes = box | lenses = lens | ties = tie
    sleeves = sleeve | valves = valve | sarees = saree | kurtis = kurti | menus = menu | TVs = tv
    Men's = mens | L’Oréal = loreal | NESCAFÉ® = nescafe | T-Shirts = t shirt | tee shirt = tshirt
    1kg = 1 kg | 1000 gms = 1 Kilo | 0.5L = 500 ml | 32" = 32 inches | 4x6 = 4 x 6 | iPhone13 = iphone 13
    10,000mAh = 10000 mah | ५ किलो = 5kg | फ़ोन = फोन | शैम्पू = शैंपू | Pro+ = pro plus`);
  for (const [one, other] of alike) {
    assert.deepEqual(termsOf(one), termsOf(other));
  }
  assert.notDeepEqual(termsOf('1.5 kg'), termsOf('15 kg'));
});

test('a term holds only letters, digits and the signs of C++ and C#', () => {
  const anyText = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(anyText, text =>
      termsOf(text).every(term => /^[\p{L}\p{M}\d./ +#]+$/u.test(term)),
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('a title has a head noun', () => {
  const things = pairs(`
    Back Cover for iPhone 13 = cover | Apple iPhone 13 (128 GB) = iphone | Ponni rice, 5 kg = rice
    Whole wheat atta 5 kg = atta | Kurta with Dupatta = kurta | 3 in 1 Hair Styler - Black = styler`);
  for (const [title, thing] of things) {
    assert.equal(readTitle(title).head, thing);
  }
});

test('prices in words become limits', () => {
  const limitsOf = query => takePriceLimits(query).limits;
  for (const query of [
    'shoes under 2000',
    'below ₹2,000 shoes',
    'shoes upto Rs. 2000/-',
    'shoes less than 2k',
    'joote 2000 se kam',
    '2000 rupaye tak',
    'जूते २००० से कम',
    '2 हज़ार के अंदर',
  ]) {
    assert.deepEqual(limitsOf(query), { maxPriceP: 200_000 }, query);
  }
  assert.deepEqual(limitsOf('tv above 1.5 lakh'), { minPriceP: 15_000_000 });
  for (const query of [
    'between 500 and 900',
    '₹500-900',
    'over 500 under 900',
    '500 se 900 tak',
    'between 900 and 500',
  ]) {
    assert.deepEqual(
      limitsOf(query),
      { minPriceP: 50_000, maxPriceP: 90_000 },
      query,
    );
  }
  assert.deepEqual(limitsOf('phone 10-15k'), {
    minPriceP: 1_000_000,
    maxPriceP: 1_500_000,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e10 }),
      priceP =>
        limitsOf(`tv under ${formatRupees(priceP)}`).maxPriceP === priceP,
    ),
    { seed: 1 },
  );
});

test('sizes, ages and names are not prices', () => {
  for (const query of [
    'fridge under 300 litres',
    'toys under 5',
    'under armour',
    'frock 2-3 years',
    'jeans 32 to 34',
    'power bank above 10000 mah',
    'bulb 2700-3000',
    'lens 1000-2000 mm',
  ]) {
    assert.deepEqual(takePriceLimits(query).limits, {}, query);
  }
});

test('loan words and brands in Indian scripts are heard as their English spelling', () => {
  const words = pairs(`
    सैमसंग = samsung | लैपटॉप = laptop | हेडफ़ोन = headphones | शैम्पू = shampoo | चॉकलेट = chocolate
    जींस = jeans | कुकर = cooker | कार = car | केयर = care | शर्ट = shirt | शॉर्ट्स = shorts | जूस = juice
    वॉशिंग = washing | मशीन = machine | आईफोन = iphone | नाइकी = nike | एडिडास = adidas | कॉफ़ी = coffee
    चार्जर = charger | कैमरा = camera | फिलिप्स = philips | वॉच = watch | लाइट = light | ब्रश = brush
    சாம்சங் = samsung | ఫిలిప్స్ = philips | ল্যাপটপ = laptop | ಅಡಿಡಾಸ್ = adidas | ചാർജർ = charger | કેમેરા = camera`);
  const vocabulary = new Vocabulary();
  words.forEach(([, english]) => vocabulary.addTitleWord(english).countUse());
  for (const [typed, english] of words) {
    const [nearest] = transliterations({ vocabulary }, wordsOf(typed)[0]).sort(
      (a, b) => a.cost - b.cost,
    );
    assert.deepEqual(nearest?.meanings, termsOf(english), typed);
  }
});

test('a term is written as most titles write it, in whatever order they were read', () => {
  for (const [words, commonest] of [
    [['shoe', 'shoe', 'shoes'], 'shoe'],
    [['shoe', 'shoe', 'shoes', 'shoes'], 'shoes'],
  ]) {
    const orders = fc.shuffledSubarray(words, { minLength: words.length });
    fc.assert(
      fc.property(orders, read => {
        const vocabulary = new Vocabulary();
        read.forEach(word => vocabulary.addTitleWord(word).countUse());
        assert.equal(vocabulary.get(termsOf('shoe')[0]).word, commonest);
      }),
      { seed: 1, numRuns: 12 },
    );
  }
});
