import { stringify } from 'node:querystring';

/** `query` is the parameters of GET /products, or only its words. */
export const search = (shopper, query) =>
  shopper.get(
    `/products?${stringify(typeof query === 'string' ? { q: query } : query)}`,
  );

/** The titles on the first page that have every word. */
export async function titlesFound(shopper, query) {
  const { items, closestFrom } = await search(shopper, query);
  return items.slice(0, closestFrom ?? items.length).map(({ title }) => title);
}

export async function everyPage(shopper, query) {
  const items = [];
  for (let page = 1; page;) {
    const results = await search(shopper, { ...query, page });
    items.push(...results.items);
    page = results.nextPage;
  }
  return items;
}
