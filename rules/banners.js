/** Characters of each line, and how many banners one page shows at a time. */
export const BANNER_LIMITS = { title: 32, subtitle: 40, shown: 6 };

/** The search that a tap on the banner opens. */
export const bannerSearch = ({ front, q, category, subcategory, brand }) => ({
  q: q || undefined,
  category: category || undefined,
  subcategory: subcategory || undefined,
  brand: brand ? [brand] : undefined,
  grocery: front === 'grocery' || undefined,
});
