import {
  isFlag,
  rowKindsOf,
  statusOf,
  taxInclusionOf,
} from '../cells/flags.js';
import { readGstRate } from '../cells/tax.js';
import { unlessRefused } from '../problems.js';
import { names } from './names.js';

const NOT_A_CATEGORY =
  /^(p|d|physical|digital|goods|services?|inventory|consumable|storable product|standard|regular)$/i;

export const hasLetters = text => /\p{L}/u.test(text);
const isRowKind = text => Boolean(rowKindsOf(text)[0]);
const isCategory = text =>
  hasLetters(text) && !NOT_A_CATEGORY.test(text) && !isRowKind(text);
const isGstRate = share => text =>
  unlessRefused(() => readGstRate(text, share)) !== undefined;

const SALE = '(date)? (sale|special|offer|discount|promo|promotion) (price)?';

/**
 * The fields that a column's name alone can tell, with their usual names, the surest first. They
 * take their columns in this order. `holds` is what most of the values must look like, and `many`
 * says that every such column is read. Prices, stock and options have planners of their own.
 */
export const MEANINGS = {
  rowKind: {
    names: names(
      '(field|row)? type (id)?, item, parentage (level)?, parent child',
    ),
    holds: isRowKind,
    mustBeFilled: true,
  },
  sku: {
    names:
      names(`sku, sku (code|id|no|number), (seller|merchant|vendor|your|contribution) sku (id|code)?, code sku,
      custom label sku, stock code, code, (article|part) (number|no|code), internal reference, default code,
      reference, (product|item) (number|no), alias`),
  },
  id: {
    names:
      names(`(variant|variation) id, product id, item id, id, asin 1?, fsn, pid, (uniq|unique) id, token,
      flipkart serial number, external id, listing id`),
  },
  link: { names: names('link, url, absolute url, page url, permalink') },
  title: {
    names:
      names(`product title, product name, item name, title, name, display name,
      name of (the)? (item|product|goods), stock item (name)?, item type name, (vendor)? (article|medicine|book|style|post) (name|title),
      product service (name)?, (material|article) description,
      description of goods, item details, products?, items?, particulars, (उत्पाद|सामान|वस्तु|आइटम)? (का)? नाम,
      उत्पाद, सामान, वस्तु`),
    holds: hasLetters,
  },
  handle: { names: names('(url)? handle (id)?') },
  group: { names: names('group id, variant group (id)?') },
  parent: { names: names('parent (sku|id|code|product id)?, variant of') },
  children: { names: names('configurable variations') },
  brand: {
    names: names(
      'brands? (name)?, manufacturer, make, company (name)?, vendor, ब्रांड',
    ),
  },
  category: {
    names:
      names(`(main|master|primary|top) category, category, categories, category (complete)? name,
      category (tree|path), category (level|l)? 1, l 1 (category)?, reporting category, department, product type,
      collections?, (stock|parent)? group (name)?, under, google product category, category code, श्रेणी`),
    holds: isCategory,
  },
  subcategory: {
    names: names(
      'sub category (name)?, category (level|l)? 2, l 2 (category)?, sub group, aisle',
    ),
    holds: isCategory,
  },
  type: { names: names('(article)? type'), holds: isCategory },
  otherCategories: {
    names: names('(other|additional) categories'),
    holds: isCategory,
  },
  description: {
    names:
      names(`description, body html, (long|plain|sales|full) description, desc, details,
      about (product|this item)?, short description, summary, विवरण`),
  },
  keywords: {
    names: names(
      '(search|generic|meta)? keywords? \\d?, search terms \\d?, tags? \\d?',
    ),
    many: true,
  },
  specifications: {
    names: names(
      'specifications?, specs, attributes, features?, technical details',
    ),
  },
  customFields: { names: names('additional attributes, custom fields') },
  options: {
    names: names('options, (variant|attribute) values, variation details'),
    holds: text => /[:=]/.test(text),
  },
  variantImage: { names: names('variant image (url)?') },
  images: {
    names:
      names(`(main|base|front|featured|hosted|internal|additional|other|gallery)?
      (image|img|picture|photo|thumbnail|media) s? \\d* (url|link|src|location)? s? \\d*`),
    holds: hasLetters,
    many: true,
  },
  barcode: {
    names: names(
      'bar code (no|number)?, ean (13|code)?, upc (ean)?, gtin, isbn (13)?, gtin upc ean or isbn',
    ),
  },
  hsn: { names: names('hsn (sac)? (code|no|number)?, hs code') },
  gstRate: {
    names:
      names(`(gst|igst) (tax)? (rate|slab)? (percent|percentage)?, (inter|intra) state tax rate,
      rate of (gst|tax|duty), tax (rate|slab)? (percent|percentage)?,
      (gst)? tax (code|category|class|name|type code), (customer|sales) tax (es)?`),
    holds: isGstRate(1),
  },
  cgstRate: {
    names: names('(cgst|sgst) (rate)? (percent)?'),
    holds: isGstRate(2),
  },
  taxIncluded: {
    names:
      names(`(is|(sales?)? (price)? (rate)?) (inclusive|incl|including|includes) (of)? (tax|gst),
      (is|sales?)? (tax|gst) (inclusive|included|type|mode)`),
    holds: taxInclusionOf,
  },
  status: {
    names:
      names(`(listing|post)? status, (is)? (published|active|enabled|visible), published on online store,
      product online, allow purchases, available for (order|sale), can be sold, sellable, update delete`),
    holds: statusOf,
    many: true,
  },
  withdrawn: {
    names: names(
      '(is)? (withdrawn|archived|discontinued|inactive|disabled|deleted)',
    ),
    holds: isFlag,
  },
  inStock: {
    names: names(
      '(is)? in stock, availability, (is)? available, stock status, status',
    ),
    holds: isFlag,
  },
  outOfStock: { names: names('out of stock, sold out'), holds: isFlag },
  lot: {
    names: names(
      '(batch|lot) (no|number|code)?, (location|warehouse|godown|branch|outlet|facility) (name|code)?',
    ),
    many: true,
  },
  stockExported: { names: names('stock exported') },
  saleStarts: {
    names: names(
      `${SALE} (dates?|valid)? (starts?|from|begins?) (date|time|at|on)?`,
    ),
  },
  saleEnds: {
    names: names(
      `${SALE} (dates?|valid)? (ends?|(up)? to|until|till|expiry|expires) (date|time|at|on)?`,
    ),
  },
  saleDates: { names: names(`${SALE} (effective date|dates|period)`) },
  saleIsOn: { names: names('on sale'), holds: isFlag },
  upcomingPrices: { names: names('upcoming prices') },
  discountType: { names: names('discount (mode|type)') },
  surcharge: { names: names('surcharge') },
  currency: { names: names('currency (code)?') },
  rating: { names: names('rating, (average|avg|star) rating, stars, ratings') },
  ratingCount: {
    names: names(
      'ratings? count, (no of|number of|num|total) ratings, reviews? count',
    ),
  },
  sold: { names: names('(units)? sold') },
  grocery: { names: names('(is)? grocery') },
  memberDelivery: { names: names('member delivery, prime eligible') },
  tryOnModel: { names: names('try on model (url)?') },

  commonName: { names: names('(common|generic) name') },
  origin: {
    names: names('country of (origin|manufacture), origin (country)?, made in'),
  },
  maker: {
    names: names(
      'maker, (made|manufactured) by, manufacturer s? (name)? (and)? (details|address)?',
    ),
  },
  packer: {
    names: names('packed by, packer s? (name)? (and)? (details|address)?'),
  },
  importer: {
    names: names('imported by, importer s? (name)? (and)? (details|address)?'),
  },
  netQuantity: { names: names('net contents?') },
  madeOn: {
    names: names(
      'made on, (month|date) (and year)? of manufacture, (mfg|manufacturing) date',
    ),
  },
  bestBefore: { names: names('best before, shelf life, use by') },
  fssaiLicence: { names: names('fssai (licen[cs]e)? (no|number)?') },
  customerCare: { names: names('(customer|consumer) care (details)?') },
};

const namesOfEach = lists =>
  Object.entries(lists).map(([name, list]) => [name, names(list)]);

/** Columns whose values tell variants apart, under the name that shoppers see. */
export const OPTION_NAMES = namesOfEach({
  Colour: '(primary|base)? colou?r (name)?',
  Size: '(brand)? size (name)?',
  Shade: 'shade',
  Flavour: 'flavou?r',
  Memory: 'memory, ram',
  Storage: 'storage, rom, internal storage',
  Capacity: 'capacity',
  Binding: 'binding',
  Pack: 'pack, pack size, packing, net quantity, net weight',
});

/** Columns that describe a product, and are safe to show. */
export const ATTRIBUTE_NAMES = namesOfEach({
  Gender: '(target)? gender, ideal for',
  'Age group': 'age (group|range)',
  Material: 'material (type)?',
  Fabric: 'fabric (type)?',
  Pattern: 'pattern (type|name)?',
  Fit: 'fit (type)?',
  Sleeve: 'sleeves? (length|type)?',
  Neck: '(neck|neckline|collar) (type|style)?',
  Occasion: 'occasion',
  Care: '(fabric|wash) care, care instructions',
  Model: 'model (name|number|no)',
  Display: 'display (size|type), screen size, display',
  Processor: 'processor',
  Cameras: 'cameras?',
  Battery: 'battery (capacity)?',
  'Operating system': 'operating system, os',
  Author: 'authors?',
  Publisher: 'publisher',
  Diet: 'diet (type)?, food (type|preference), veg non veg',
  'Skin type': 'skin type',
  'In the box': 'in the box, sales package',
  Warranty: 'warranty (summary|period)?',
});
