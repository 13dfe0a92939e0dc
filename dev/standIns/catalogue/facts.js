import { seededRandom } from '../../support/random.js';

// An HSN and a GST rate that are typical of each shelf. They are model-labelled, and no tax advice.
const TAX = Object.fromEntries(
  `Smartphones 8517 18; Phone accessories 8504 18; Computers 8471 18; Computer accessories 8471 18;
  Televisions 8528 18; Cameras 8525 18; Gaming 9504 18; Audio 8518 18; Men's clothing 6205 5;
  Women's clothing 6204 5; Footwear 6404 5; Bags and luggage 4202 18; Watches 9102 18; Eyewear 9004 18;
  Furniture 9403 18; Kitchen 7323 5; Decor and lighting 9405 18; Home utility 3924 18; Make-up 3304 18;
  Skin care 3304 18; Hair care 3305 5; Grooming 8212 18; Cricket 9506 5; Games and fitness 9506 5;
  Outdoors 8712 5; Soft toys 9503 5; Games and puzzles 9503 5; Remote control 9503 18; Fiction 4901 0;
  Children's books 4903 0; Cookbooks 4901 0; Stationery 9608 18; Vegetables 0709 0; Fruits 0810 0;
  Dairy and eggs 0406 5; Rice and atta 1006 5; Dals and pulses 0713 5; Oil and ghee 1512 5;
  Spices and sugar 0910 5; Breakfast 1904 5; Snacks 2106 5; Tea and drinks 0902 5; Household 3402 18`
    .split(/;\s+/)
    .map(entry => {
      const [, shelf, hsn, percent] = /^(.+) (\d+) (\d+)$/.exec(entry);
      return [shelf, { hsn, gstRateBp: percent * 100 }];
    }),
);

const CLOTHES = {
  Fabric: 'Cotton|Cotton Blend',
  Care: 'Machine Wash|Hand Wash',
};

/** By shelf, or else by category. An item gets one of each attribute's values. */
const ATTRIBUTES = {
  Smartphones: {
    Display: '6.7-inch AMOLED, 120 Hz|6.5-inch LCD, 90 Hz',
    Memory: '6 GB|8 GB|12 GB',
    Processor: '8 cores, 2.4 GHz|8 cores, 3.2 GHz',
    Cameras: '50 + 8 MP, 16 MP front|108 + 12 MP, 32 MP front',
    Battery: '5,000 mAh, 45 W charger|6,000 mAh, 33 W charger',
    'In the box': 'Phone, charger, cable',
    Warranty: '1 year, from the maker',
  },
  "Men's clothing": { Gender: 'Men', ...CLOTHES },
  "Women's clothing": { Gender: 'Women', ...CLOTHES },
  Footwear: { Gender: 'Unisex' },
  Beauty: { 'Skin type': 'All|Dry|Oily' },
  Toys: { 'Age group': '3 to 5 years|6 to 9 years' },
  Gadgets: { Warranty: '1 year|2 years' },
  Furniture: { Warranty: '1 year|3 years' },
  Fiction: { Language: 'English' },
};

const NAMED_IN_TITLES = {
  Gender: /\bwomen\b/,
  Fabric: /\b(silk|linen|georgette|chiffon|cotton|wool)/,
  Fit: /\b(slim|straight|tapered|relaxed|oversized)\b/,
  Pattern: /\b(striped|pinstripe|printed)\b/,
};

function attributesOf({ shelf, category }, title, random) {
  const usual = Object.entries(ATTRIBUTES[shelf] ?? ATTRIBUTES[category] ?? {});
  const named = /clothing|Footwear/.test(shelf)
    ? Object.entries(NAMED_IN_TITLES)
    : [];
  return Object.fromEntries([
    ...usual.map(([name, values]) => [name, random.pick(values.split('|'))]),
    ...named
      .map(([name, words]) => [name, words.exec(title)?.[0]])
      .filter(([, value]) => value),
  ]);
}

/** A demo product's tax, attributes and declarations. The variants of one item get the same. */
export function factsOf({ kind, brand, title, pack }, number) {
  const random = seededRandom(`facts ${number}`);
  return {
    ...TAX[kind.shelf],
    attributes: attributesOf(kind, title, random),
    declarations: {
      origin: 'India',
      maker: `${brand} Pvt Ltd, Plot ${random.integer(1, 90)}, Sector 63, Noida 201301`,
      netQuantity: pack ?? (kind.shelf === 'Footwear' ? '1 pair' : '1 piece'),
      madeOn: 'November 2026',
      customerCare: `care@${brand.toLowerCase().replace(/\W/g, '')}.example`,
    },
  };
}
