import { hash } from 'node:crypto';

const TRACKING = /^(utm_.*|ref_?|gclid|fbclid|srsltid)$/i;
const MARKETPLACE_ITEM = /\/dp\/[\dA-Z]{10}(?=\/|$)/;

const folded = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, '-');

/** A SKU for a product that has none: always the same for the same facts. */
export const skuFrom = (...facts) =>
  `P-${hash('sha1', JSON.stringify(facts)).slice(0, 16).toUpperCase()}`;

/** A link without the parts that only say how someone reached it. */
export function bareLink(link) {
  if (!URL.canParse(link)) {
    return link;
  }
  const { host, pathname, searchParams, hash: fragment } = new URL(link);
  const site = host.replace(/^www\./, '');
  const item = MARKETPLACE_ITEM.exec(pathname);
  if (item) {
    return site + item[0];
  }
  const query = [...searchParams]
    .filter(([name]) => !TRACKING.test(name))
    .sort();
  return `${site}${pathname.replace(/\/$/, '')}?${new URLSearchParams(query)}${fragment}`;
}

export const itemKey = ({ brand = '', title }) => folded(`${brand}\n${title}`);

export const optionsKey = (options = {}) =>
  folded(Object.entries(options).sort().join('\n'));
