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

export function createFindings(limit) {
  const skippedRows = createList(limit);
  const notedRows = createList(limit);
  const doubts = [];
  return {
    skip: (line, reason) => skippedRows.add({ line, reason: `${reason}.` }),
    note: (line, text) => notedRows.add({ line, text: `${text}.` }),
    doubt: (...texts) => doubts.push(...texts),
    summary() {
      const [skippedCount, skipped] = skippedRows.result();
      const [noteCount, notes] = notedRows.result();
      return { skippedCount, skipped, noteCount, notes, doubts };
    },
  };
}
