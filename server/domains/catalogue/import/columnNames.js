const names = text => text.split(/,\s*/).map(name => name.replaceAll(' ', ''));

/** Each field's usual column names, the surest first. A leading "product" or "item" is optional. */
export const FIELD_NAMES = {
  sku: names(
    'sku, variant sku, sku code, sku id, seller sku, seller sku id, stock code, code, article number, article no, part number, part no',
  ),
  id: names(
    'variant id, product id, item id, id, asin, fsn, pid, uniq id, unique id',
  ),
  link: names('link, url, absolute url, page url, permalink'),
  title: names(
    'product title, product name, item name, title, name, display name, product, item, particulars, नाम, उत्पाद',
  ),
  brand: names(
    'brand, brand name, brands, manufacturer, make, company, vendor, ब्रांड',
  ),
  category: names(
    'main category, category, categories, category name, department, product type, stock group, group, श्रेणी',
  ),
  subcategory: names('sub category, sub category name, sub group, aisle'),
  description: names(
    'description, body html, long description, desc, details, about product, about, short description, विवरण',
  ),
  stock:
    names(`stock, variant inventory qty, stock quantity, stock qty, inventory, inventory quantity, inventory qty,
    available quantity, available qty, quantity available, qty available, available stock, current stock, closing stock,
    on hand, stock on hand, quantity on hand, qty on hand, units in stock, quantity in stock, qty in stock,
    stock count, stock level, opening stock, स्टॉक`),
  inStock: names(
    'in stock, availability, available, stock status, is available',
  ),
  outOfStock: names('out of stock, sold out'),
  barcode: names(
    'barcode, variant barcode, ean, ean 13, ean code, upc, gtin, isbn, gtin upc ean or isbn',
  ),
  rating: names(
    'rating, average rating, avg rating, star rating, stars, ratings',
  ),
  ratingCount: names(
    'rating count, ratings count, no of ratings, number of ratings, num ratings, total ratings, review count, reviews count',
  ),
  sold: names('sold, units sold'),
  group: names('group id, variant group, parent sku, handle, url handle'),
  grocery: names('grocery, is grocery'),
  memberDelivery: names('member delivery, prime eligible'),
  tryOnModel: names('try on model, try on model url'),
};

/** Selling prices, from the kind that is usually lowest. No name for a cost is here, so none is read. */
export const PRICE_NAMES = {
  offer: names(
    'sale price, offer price, offer, discount price, discounted price, discounted selling price, special price, deal price',
  ),
  price: names(
    'price, variant price, selling price, sell price, sales price, sp, our price, final price, current price, unit price, rate, sale rate, selling rate, कीमत, मूल्य, दाम',
  ),
  list: names(
    'regular price, original price, actual price, list price, retail price, market price, marked price, old price, compare at price, variant compare at price, msrp, rrp',
  ),
  mrp: names('mrp, mrp price, maximum retail price, max retail price'),
};

/** Columns whose values tell variants apart, under the name that shoppers see. */
export const OPTION_NAMES = {
  Colour: names(
    'colour, color, primary colour, primary color, base colour, colour name, color name',
  ),
  Size: names('size'),
  Shade: names('shade'),
  Flavour: names('flavour, flavor'),
  Memory: names('memory, ram'),
  Storage: names('storage, rom, internal storage'),
  Capacity: names('capacity'),
  Binding: names('binding'),
  Pack: names(
    'pack, pack size, packing, net quantity, net weight, volume, weight, weight in gms, weight in grams, weight g, weight gms',
  ),
  Variant: names('variant, variant name, variant title'),
};

/** Either the stock or the size of the pack. */
export const QUANTITY_NAMES = names('quantity, qty, units, मात्रा');

export const IMAGE_NAME =
  /^(main|additional)?(image|img|picture|photo|thumbnail)s?\d*(url|link|src)?s?\d*$/;
export const OPTION_PAIR_NAME = /^(option|attribute)(\d+)name$/;

const UNIT_WORDS =
  /\b(in )?(rs|inr|rupees|paise|pcs|nos)\b|\binc(l|luding)? (of )?(gst|tax)\b/g;

const wordsOf = name =>
  name
    .normalize('NFKC')
    .replace(/(?<=[a-z])(?=Paise|INR|Rs|In[A-Z])/g, ' ')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}%$€£]+/gu, ' ');

/** `Selling_Price (Rs.)` and `sellingPrice` both give `sellingprice`. */
export const keyOf = name =>
  wordsOf(name).replace(UNIT_WORDS, '').replaceAll(' ', '');

export const bareKeyOf = name =>
  keyOf(name).replace(/^(product|item)(?=.)/, '');

export const saysPaise = name => /\bpaise\b/.test(wordsOf(name));

const ALL_NAMES = new Set(
  [FIELD_NAMES, PRICE_NAMES, OPTION_NAMES]
    .flatMap(Object.values)
    .flat()
    .concat(QUANTITY_NAMES),
);

export const isUsualName = name => ALL_NAMES.has(bareKeyOf(name));
