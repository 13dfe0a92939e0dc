import {
  mdiAlertOutline,
  mdiClipboardCheckOutline,
  mdiInformationOutline,
  mdiTableColumn,
} from '@mdi/js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Notice } from '../../components/States.jsx';
import { Table } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';

export const ImportSummary = ({ report }) => (
  <div className="stack">
    <Card icon={mdiClipboardCheckOutline} title="Report">
      <Facts
        facts={{
          Added: formatCount(report.added),
          Updated: formatCount(report.updated),
          Unchanged: formatCount(report.unchanged),
          Skipped: formatCount(report.skippedCount),
        }}
      />
      {report.doubts.map(doubt => (
        <Notice key={doubt}>{doubt}</Notice>
      ))}
    </Card>
    <Card icon={mdiTableColumn} title="How columns were read">
      <Facts
        facts={Object.fromEntries(
          report.columns.map(({ column, field }) => [column, field]),
        )}
      />
      {report.ignored.length > 0 && (
        <small className="typed">Ignored: {report.ignored.join(', ')}</small>
      )}
    </Card>
  </div>
);

const COLUMNS = [
  { title: 'Line', cell: ({ line }) => line },
  {
    title: 'Why',
    cell: ({ reason, text }) => <span className="typed">{reason ?? text}</span>,
  },
];

function LinesCard({ icon, title, rows, total }) {
  const note =
    total > rows.length &&
    `The first ${formatCount(rows.length)} of ${formatCount(total)}`;
  return (
    total > 0 && (
      <Card icon={icon} title={title} note={note}>
        <Table label={title} columns={COLUMNS} rows={rows} />
      </Card>
    )
  );
}

export const ImportDetails = ({ report }) => (
  <>
    <LinesCard
      icon={mdiAlertOutline}
      title="Skipped rows"
      rows={report.skipped}
      total={report.skippedCount}
    />
    <LinesCard
      icon={mdiInformationOutline}
      title="Rows with a note"
      rows={report.notes}
      total={report.noteCount}
    />
  </>
);
