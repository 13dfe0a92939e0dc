import { formatRupees } from '../../../../rules/index.js';

const EXAMPLE_ROWS = 10;

const STEPS = {
  reading: done => `Read ${done} rows…`,
  comparing: done => `Comparing ${done} rows with the catalogue…`,
  saving: done => `Saving ${done} products…`,
};

export const describeProgress = ({ step, done }) => STEPS[step](done);

const byLine = ({ line, text, reason }) => `Line ${line}: ${text ?? reason}`;
const withAdvice = ({ text, advice }) => `${text} ${advice}`.trim();

function section(heading, lines, count = lines.length) {
  const rest =
    count > lines.length ? [`…and ${count - lines.length} more.`] : [];
  return count > 0 ? [[heading, ...lines, ...rest].join('\n  ')] : [];
}

export const describeDoubts = doubts =>
  [
    ...section('Please answer first:', doubts.map(withAdvice)),
    'To go ahead as the file was read, add --yes.',
  ].join('\n');

export function describeUnusable({ missing, skipped, skippedCount }) {
  const causes = [
    ...(missing ? [withAdvice(missing)] : []),
    ...section(
      `No row could be used: ${skippedCount} skipped.`,
      skipped.slice(0, EXAMPLE_ROWS).map(byLine),
    ),
  ];
  return (
    causes.join('\n') || 'The file has no products below its column names.'
  );
}

function describeColumns(columns) {
  const isRead = ({ field }) => field !== 'ignore';
  const unread = columns.filter(column => !isRead(column));
  return [
    ...columns
      .filter(isRead)
      .map(({ column, field }) => `${column} → ${field}`),
    ...(unread.length > 0
      ? [`Not read: ${unread.map(({ column }) => column).join(', ')}`]
      : []),
  ];
}

const named = ({ sku, title }) => `${sku}, ${title}`;
const repricing = product =>
  `${named(product)}: from ${formatRupees(product.oldPriceP)} to ${formatRupees(product.priceP)}`;

/** The long lists come first, so that the summary is what stays on the screen. */
export function describeReport(report) {
  const { added, updated, unchanged, skippedCount, examples } = report;
  return [
    ...section('Notes:', report.notes.map(byLine), report.noteCount),
    ...section('Skipped rows:', report.skipped.map(byLine), skippedCount),
    ...section('Columns:', describeColumns(report.columns)),
    ...section('Largest price changes:', examples.repriced.map(repricing)),
    ...section('Withdrawn:', examples.withdrawn.map(named), report.withdrawn),
    ...section('Please check:', report.warnings.map(withAdvice)),
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skippedCount} skipped.`,
  ].join('\n\n');
}
