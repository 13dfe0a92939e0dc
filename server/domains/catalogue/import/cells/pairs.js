import { PRODUCT_LIMITS } from '../../../../../rules/products.js';
import { textUpTo, tidy } from './text.js';

/** The ways in which one cell holds names and values. The first that fits is used. */
const NOTATIONS = [
  // [{"key"=>"Fabric", "value"=>"Cotton"}]
  /["'](?:key|name)["'] ?(?:=>|:) ?["']([^"']+)["'], ?["']value["'] ?(?:=>|:) ?["'](.{0,500}?)["'] ?[,}]/g,
  // Type=Swatch|Name=Colour|Value=Silver[#cccccc]
  /Name=([^|]+)\|Value=([^[|]+?)(?=\[|Type=|$)/g,
  // [S]Size=M,[S]Colour=Red, or Fabric: Cotton | Fit: Slim, or Fabric:Cotton:1:0
  /(?:^|[,;|]) ?(?:\[\w+\])?([^,;|:={}"]{1,40})[:=](?!\/)(.+?)(?::\d+){0,2}(?=[,;|][^,;|:=]{1,40}[:=]|$)/g,
];

function pairsInJson(text) {
  try {
    const entries = Object.entries(JSON.parse(text));
    return entries.some(([, value]) => Object(value) === value)
      ? null
      : entries;
  } catch {
    return null;
  }
}

const pairsByNotation = text =>
  NOTATIONS.map(notation => [...text.matchAll(notation)])
    .find(matches => matches.length > 0)
    ?.map(match => match.slice(1)) ?? [];

/** `[name, value]` for each pair in a cell. A value that is empty or null comes back as null. */
export function readPairs(cell) {
  const text = textUpTo(2 * PRODUCT_LIMITS.description)(cell);
  return ((text.startsWith('{') && pairsInJson(text)) || pairsByNotation(text))
    .map(pair => pair.map(part => tidy(String(part ?? '').toWellFormed())))
    .filter(pair => pair.every(part => part.length <= PRODUCT_LIMITS.name))
    .flatMap(([name, value]) => (name ? [[name, value || null]] : []));
}
