import { mdiClipboardCheckOutline, mdiTableColumn } from '@mdi/js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { formatTime } from '../../utils/time.js';
import { nameOfField } from './ColumnPickers.jsx';
import { Counts, Listings } from './ReportParts.jsx';

function Report({ report }) {
  const read = report.columns.filter(({ field }) => field !== 'ignore');
  const unread = report.columns.filter(column => !read.includes(column));
  return (
    <>
      <div className="pair">
        <Card
          icon={mdiClipboardCheckOutline}
          title="What it did"
          note={formatTime(report.at)}
        >
          <Counts report={report} />
          {report.doubts.map(({ text }) => (
            <Notice key={text}>Accepted: {text}</Notice>
          ))}
        </Card>
        <Card icon={mdiTableColumn} title="How its columns were read">
          <Facts
            facts={Object.fromEntries(
              read.map(({ column, field }) => [column, nameOfField(field)]),
            )}
          />
          {unread.length > 0 && (
            <small className="typed">
              Not read: {unread.map(({ column }) => column).join(', ')}
            </small>
          )}
        </Card>
      </div>
      <Listings report={report} />
    </>
  );
}

export function ImportReport({ id }) {
  const query = useRecord(`/imports/${id}`);
  return (
    <Page
      title={query.data ? `Import of ${query.data.name}` : 'Import'}
      back={{ href: '/products/import', label: 'the imports' }}
    >
      <Loaded query={query}>{report => <Report report={report} />}</Loaded>
    </Page>
  );
}
