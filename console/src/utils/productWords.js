const FIELD_NAMES = {
  groupId: 'variants',
  priceP: 'price',
  mrpP: 'MRP',
  upcomingPrices: 'sale dates',
  stockBase: 'stock',
  soldElsewhere: 'units sold',
  images: 'pictures',
  hsn: 'HSN',
  gstRateBp: 'GST rate',
  isGrocery: 'grocery',
  primeEligible: 'member delivery',
  tryOnModelUrl: 'try-on model',
};

/** `ratingCount` gives `rating count`. */
export const inWords = name => name.replace(/[A-Z]/g, ' $&').toLowerCase();

export const nameFields = fields =>
  fields.map(field => FIELD_NAMES[field] ?? inWords(field)).join(', ');

export const describePlace = ({ category, subcategory }) =>
  [category, subcategory].filter(Boolean).join(' > ');

export const formatGstRate = rateBp =>
  Number.isInteger(rateBp) && `${rateBp / 100}%`;
