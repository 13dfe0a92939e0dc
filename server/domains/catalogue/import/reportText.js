const STEPS = {
  reading: done => `Read ${done} rows…`,
  saving: done => `Saving ${done} rows…`,
  indexing: done => `Indexed ${done} items for search…`,
};

export const describeProgress = ({ step, done }) => STEPS[step](done);

function section(heading, lines, count = lines.length) {
  const rest =
    count > lines.length ? [`…and ${count - lines.length} more.`] : [];
  return count > 0 ? [[heading, ...lines, ...rest].join('\n  ')] : [];
}

/** The long lists come first, so that the summary is what stays on the screen. */
export function describeReport(report) {
  const { added, updated, unchanged, skippedCount } = report;
  const byLine = ({ line, text, reason }) => `Line ${line}: ${text ?? reason}`;
  const columns = report.columns.map(
    ({ column, field }) => `${column} → ${field}`,
  );
  const ignored =
    report.ignored.length > 0 ? [`Not read: ${report.ignored.join(', ')}`] : [];
  return [
    ...section('Notes:', report.notes.map(byLine), report.noteCount),
    ...section('Skipped rows:', report.skipped.map(byLine), skippedCount),
    ...section(`Read as ${report.layout}:`, [...columns, ...ignored]),
    ...section('Please check:', report.doubts),
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skippedCount} skipped.`,
  ].join('\n\n');
}
