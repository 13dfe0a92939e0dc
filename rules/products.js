export const PRODUCT_STATUSES = ['active', 'withdrawn'];

/** In characters for a text, and in entries for a list. */
export const PRODUCT_LIMITS = {
  sku: 100,
  name: 200,
  title: 500,
  declaration: 500,
  keywords: 1000,
  address: 2000,
  description: 20_000,
  options: 10,
  otherCategories: 10,
  pictures: 12,
  attributes: 50,
  variants: 2048,
};

/** What Legal Metrology and food law want on a listing, in the order in which it is shown. */
export const DECLARATIONS = {
  commonName: 'Common name',
  origin: 'Country of origin',
  maker: 'Made by',
  packer: 'Packed by',
  importer: 'Imported by',
  netQuantity: 'Net quantity',
  madeOn: 'Month of manufacture',
  bestBefore: 'Best before',
  fssaiLicence: 'FSSAI licence',
  customerCare: 'Customer care',
};

export const HSN = /^(\d{4}|\d{6}|\d{8})$/;

/** In hundredths of a per cent. */
export const GST_RATES_BP = [0, 25, 150, 300, 500, 1200, 1800, 2800, 4000];

/** Nearly all goods left these rates in September 2025, but merchants' files still hold them. */
export const FORMER_GST_RATES_BP = [1200, 2800];
