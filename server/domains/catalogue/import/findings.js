/** Counts what is found, and lists the earliest lines. Lines may be added in any order. */
function createList(limit) {
  const entries = [];
  let count = 0;
  const trimmed = () => {
    entries.sort((a, b) => a.line - b.line).splice(limit);
    return entries;
  };
  return {
    add(entry) {
      count++;
      if (entries.push(entry) > 2 * limit) {
        trimmed();
      }
    },
    result: () => [count, trimmed()],
  };
}

/** Says each `{text, advice}` once, with the first row that it was said of and how many more. */
function createRemarks() {
  const remarks = new Map();
  function where({ line, example, count }) {
    const more = count > 1 ? ` and ${count - 1} more` : '';
    return line
      ? ` See line ${line}${example ? ` (${example})` : ''}${more}.`
      : '';
  }
  return {
    add(remark, line, example) {
      const known = remarks.get(remark);
      const first = known?.line < line ? known : { line, example };
      remarks.set(remark, { ...first, count: (known?.count ?? 0) + 1 });
    },
    result: () =>
      [...remarks].map(([{ text, advice = '' }, rows]) => ({
        text: text + where(rows),
        advice,
      })),
  };
}

/**
 * Collects what an import has to say. A doubt stops it until it is answered, and a warning does
 * not. Their `advice` names the command's options, which the console has controls for instead.
 */
export function createFindings(limit) {
  const [skippedRows, notedRows] = [createList(limit), createList(limit)];
  const [doubts, warnings] = [createRemarks(), createRemarks()];
  return {
    skip: (line, reason) => skippedRows.add({ line, reason: `${reason}.` }),
    note: (line, text) => notedRows.add({ line, text: `${text}.` }),
    doubt: doubts.add,
    warn: warnings.add,
    summary() {
      const [skippedCount, skipped] = skippedRows.result();
      const [noteCount, notes] = notedRows.result();
      return {
        skippedCount,
        skipped,
        noteCount,
        notes,
        doubts: doubts.result(),
        warnings: warnings.result(),
      };
    },
  };
}
