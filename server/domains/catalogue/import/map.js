import { FIELD_NAMES, keyOf } from './columnNames.js';
import { badMap, quoted, quotedNames } from './problems.js';
import { tidy } from './textCells.js';

const FIELDS = [
  ...Object.keys(FIELD_NAMES),
  'price',
  'mrp',
  'images',
  'variant',
  'ignore',
];
const JOINABLE = [
  'sku',
  'title',
  'brand',
  'description',
  'group',
  'images',
  'variant',
  'ignore',
];

function readPair(pair) {
  const [, name, columns] = /^([^=]+)=(.+)$/.exec(tidy(pair)) ?? [];
  if (!name) {
    throw badMap(
      `The map has ${quoted(tidy(pair))} where it needs field=Column, such as title=Name.`,
    );
  }
  const field = FIELDS.find(known =>
    [keyOf(name), `${keyOf(name)}s`].includes(known.toLowerCase()),
  );
  if (!field) {
    throw badMap(
      `The map names the field ${quoted(name)}. The fields are ${FIELDS.join(', ')}.`,
    );
  }
  return [field, columns.trim()];
}

/** Reads `title=Brand+Model,price=Offer` as `{title: 'Brand+Model', price: 'Offer'}`. */
export function parseMap(text = '') {
  const pairs = text
    .split(/,(?=[^,=]*=)|,\s*$/)
    .filter(pair => pair.trim())
    .map(readPair);
  const map = Object.fromEntries(pairs);
  if (Object.keys(map).length < pairs.length) {
    throw badMap(
      'The map names a field twice. Join columns with +, as in title=Brand+Model.',
    );
  }
  return map;
}

const sameName = (one, other) =>
  one.trim().toLowerCase() === other.trim().toLowerCase();

export const isMappedName = (map, name) =>
  Object.values(map).some(wanted =>
    [wanted, ...wanted.split('+')].some(part => sameName(part, name)),
  );

/** Gives the columns that the map names for each field. */
export function resolveMap(map, columns) {
  const exactly = name => columns.find(column => sameName(column.name, name));
  function named(name) {
    const column =
      exactly(name) ?? columns.find(({ key }) => key === keyOf(name));
    if (!column) {
      throw badMap(
        `The map names the column ${quoted(name)}, but the file has ${quotedNames(columns)}.`,
      );
    }
    return column;
  }
  const resolved = Object.entries(map).map(([field, wanted]) => {
    const parts = exactly(wanted) ? [wanted] : wanted.split('+');
    if (parts.length > 1 && !JOINABLE.includes(field)) {
      throw badMap(`The map joins columns for ${field}, which takes only one.`);
    }
    return [field, parts.map(named)];
  });
  return Object.fromEntries(resolved);
}
