const HEADER_ROWS = 4;
const LONGEST_NAME = 200;

const trimmed = ({ cells }) => cells.map(cell => cell.trim());

/** The early record that has the most column names, as `{place, known, isTable}`. */
export function likeliestHeader(records, isColumnName) {
  const candidates = records.map(trimmed).map((cells, place) => {
    const names = [...new Set(cells)].filter(Boolean);
    return {
      place,
      known: names.filter(isColumnName).length,
      isTable: names.length > 1,
    };
  });
  return candidates.sort(byLikelihood)[0];
}

export const byLikelihood = (a, b) =>
  b.known - a.known || b.isTable - a.isTable;

export const shortNamesOnly = isColumnName => name =>
  name.length <= LONGEST_NAME && isColumnName(name);

// As when "Price" stands over both "MRP" and "Offer".
const continuesHeader = (header, below, isColumnName) =>
  below.some((cell, at) => cell && !header[at]) &&
  below.some(isColumnName) &&
  !below.some(cell => /\d/.test(cell));

function toldApart(names, headings) {
  const isRepeated = (name, all) =>
    name && all.indexOf(name) !== all.lastIndexOf(name);
  const headingOver = at => headings.slice(0, at + 1).findLast(Boolean) ?? '';
  return names
    .map((name, at) =>
      isRepeated(name, names) ? `${headingOver(at)} ${name}`.trim() : name,
    )
    .map((name, at, all) => {
      const earlier = all.slice(0, at).filter(other => other === name).length;
      return name && earlier > 0 ? `${name} ${earlier + 1}` : name;
    });
}

/**
 * Reads a header that may take several rows, as accounting programs print it. A gap is filled from
 * above, and a repeated name gets the heading over it, or else a number. Gives its last record too.
 */
export function readHeader(records, place, isColumnName) {
  const rows = records.slice(0, place + 2).map(trimmed);
  const last = continuesHeader(rows[place], rows[place + 1] ?? [], isColumnName)
    ? place + 1
    : place;
  const above = rows.slice(Math.max(last + 1 - HEADER_ROWS, 0), last);
  const names = rows[last].map(
    (name, at) =>
      name || (above.map(row => row[at] ?? '').findLast(isColumnName) ?? ''),
  );
  const width = names.findLastIndex(Boolean) + 1;
  const headings = above.at(-1)?.filter(Boolean).length > 1 ? above.at(-1) : [];
  return {
    header: [
      ...toldApart(names.slice(0, width), headings),
      ...names.slice(width),
    ],
    last,
  };
}
