/** Characters of each line, how many banners one page shows at a time, and how many there may be. */
export const BANNER_LIMITS = { title: 32, subtitle: 40, shown: 6, kept: 100 };

/** The search that a tap on the banner opens. */
export const bannerSearch = ({ front, q, category, subcategory, brand }) => ({
  q: q || undefined,
  category: category || undefined,
  subcategory: subcategory || undefined,
  brand: brand ? [brand] : undefined,
  grocery: front === 'grocery' || undefined,
});
