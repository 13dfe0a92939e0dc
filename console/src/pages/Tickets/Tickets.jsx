import { mdiCheckAll, mdiForumOutline } from '@mdi/js';
import { useList, useRecord } from '../../api/queries.js';
import { Tabs, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { shopperColumn } from '../../components/Shopper.jsx';
import {
  PagedTable,
  RowLink,
  timeColumn,
  TwoLines,
} from '../../components/Table.jsx';
import { formatWait } from '../../utils/time.js';
import { CLAIMS } from '../../utils/words.js';

const COLUMNS = [
  shopperColumn,
  {
    title: 'Message',
    cell: ({ id, subject }) => (
      <RowLink href={`/tickets/${id}`}>
        <span className="clamped typed">{subject}</span>
      </RowLink>
    ),
  },
  {
    title: 'About',
    cell: ({ about, claim }) => (
      <TwoLines below={CLAIMS[claim]}>{about ?? 'Something else'}</TwoLines>
    ),
  },
];

const WAITING = {
  columns: [
    ...COLUMNS,
    {
      title: 'Waiting',
      end: true,
      cell: ({ waitedS }) => <b>{formatWait(waitedS)}</b>,
    },
  ],
  empty: {
    icon: mdiCheckAll,
    title: 'Nobody is waiting',
    text: 'New tickets appear here by themselves, longest waiting first.',
  },
};

const HANDLED = {
  columns: [...COLUMNS, timeColumn('Last change', 'updatedAt')],
  empty: {
    icon: mdiForumOutline,
    title: 'No tickets here',
    text: 'A ticket moves here from Waiting once it is answered or closed.',
  },
};

export function Tickets() {
  const { status } = useFilters();
  const list = useList(status ? '/tickets' : '/tickets/waiting', { status });
  const waiting = useRecord('/counts').data?.tickets;
  const tabs = [
    { title: 'Waiting', count: waiting },
    { title: 'Answered', status: 'answered' },
    { title: 'Closed', status: 'closed' },
  ];
  return (
    <Page title="Tickets">
      <Tabs path="/tickets" tabs={tabs} current={status} />
      <PagedTable
        label="Tickets"
        list={list}
        {...(status ? HANDLED : WAITING)}
      />
    </Page>
  );
}
