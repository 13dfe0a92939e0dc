import { mdiMagnify, mdiMagnifyClose, mdiPlus } from '@mdi/js';
import { Link } from 'wouter';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { Table } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';
import { AddSynonym, Synonyms } from './Synonyms.jsx';

const PERIODS = { 1: 'Today', 7: 'Last 7 days', 30: 'Last 30 days' };

const columnsCounting = field => [
  {
    title: 'Search',
    cell: ({ query }) => <span className="typed">{query}</span>,
  },
  { title: 'Times', end: true, cell: row => formatCount(row[field]) },
];

const LISTS = {
  unanswered: {
    title: 'Found nothing',
    icon: mdiMagnifyClose,
    empty: 'Searches for things that the shop lacks are listed here.',
    columns: [
      ...columnsCounting('unanswered'),
      {
        title: 'Actions',
        end: true,
        cell: ({ query }) => (
          <AddSynonym phrase={query} name={`Add synonym for ${query}`} />
        ),
      },
    ],
  },
  commonest: {
    title: 'Commonest',
    icon: mdiMagnify,
    empty: 'What shoppers search for most is listed here.',
    columns: columnsCounting('searches'),
  },
};

const QueryList = ({ title, icon, empty, columns, rows }) => (
  <Card icon={icon} title={title}>
    {rows.length > 0 ? (
      <Table label={title} columns={columns} rows={rows} />
    ) : (
      <Empty icon={icon} title="None in this time" text={empty} />
    )}
  </Card>
);

export function Searches() {
  const { days = '7' } = useFilters();
  const query = useRecord('/searches', { days });
  return (
    <Page
      title="Searches"
      actions={<AddSynonym kind="primary" icon={mdiPlus} />}
    >
      <nav className="row" aria-label="Period">
        {Object.entries(PERIODS).map(([length, title]) => (
          <Link
            key={length}
            className="chip"
            href={`/searches?days=${length}`}
            aria-current={length === days && 'page'}
          >
            {title}
          </Link>
        ))}
      </nav>
      <Loaded query={query}>
        {lists => (
          <div className="split">
            {Object.entries(LISTS).map(([name, list]) => (
              <QueryList key={name} {...list} rows={lists[name]} />
            ))}
          </div>
        )}
      </Loaded>
      <Synonyms />
    </Page>
  );
}
