import { tidy } from '../cells/text.js';
import { badMap, quoted, quotedNames } from '../problems.js';
import { MEANINGS } from './meanings.js';
import { keyOf } from './names.js';

const JOINABLE = `sku title brand description keywords group stock images status
  variant attribute ignore`.split(/\s+/);

const FIELDS = [
  ...new Set([
    ...Object.keys(MEANINGS),
    'price',
    'mrp',
    'discount',
    ...JOINABLE,
  ]),
];

function fieldNamed(name) {
  const key = name.toLowerCase().replace(/[^a-z]/g, '');
  const field = FIELDS.find(known =>
    [key, `${key}s`].includes(known.toLowerCase()),
  );
  if (!field) {
    throw badMap(
      `The map names the field ${quoted(name)}. The fields are ${FIELDS.join(', ')}.`,
    );
  }
  return field;
}

function readPair(pair) {
  const [, name, columns] = /^([^=]+)=(.+)$/.exec(tidy(pair)) ?? [];
  if (!name) {
    throw badMap(
      `The map has ${quoted(tidy(pair))} where it needs field=Column, such as title=Name.`,
    );
  }
  return [fieldNamed(name), columns.trim()];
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

/** Gives the columns that the map names for each field. `#3` is the third column, whatever its name. */
export function resolveMap(map, columns) {
  const exactly = name => columns.find(column => sameName(column.name, name));
  function named(name) {
    const column =
      columns.find(({ index }) => name.trim() === `#${index + 1}`) ??
      exactly(name) ??
      columns.find(({ keys }) => keys[0] === keyOf(name));
    if (!column) {
      throw badMap(
        `The map names the column ${quoted(name)}, but the file has ${quotedNames(columns)}.`,
      );
    }
    return column;
  }
  const resolved = Object.entries(map).map(([field, wanted]) => {
    const found = (exactly(wanted) ? [wanted] : wanted.split('+')).map(named);
    if (found.length > 1 && !JOINABLE.includes(field)) {
      throw badMap(
        `The ${field} takes only one column, but was given ${quotedNames(found)}.`,
      );
    }
    return [field, found];
  });
  return Object.fromEntries(resolved);
}
