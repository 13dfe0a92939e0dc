import { mdiCheckAll, mdiForumOutline } from '@mdi/js';
import { useList, useRecord } from '../../api/queries.js';
import { SearchBox, Tabs, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { shopperColumn } from '../../components/Shopper.jsx';
import {
  PagedTable,
  RowLink,
  timeColumn,
  TwoLines,
} from '../../components/Table.jsx';
import { formatWait } from '../../utils/time.js';
import { CLAIMS, TICKET_STATES } from '../../utils/words.js';

const COLUMNS = [
  shopperColumn,
  {
    title: 'Message',
    cell: ({ id, number, subject }) => (
      <>
        <RowLink href={`/tickets/${id}`}>
          <span className="clamped typed">{subject}</span>
        </RowLink>
        <small>{number}</small>
      </>
    ),
  },
  {
    title: 'About',
    cell: ({ about, claim, isRecovery }) => (
      <TwoLines below={CLAIMS[claim]}>
        {about ?? (isRecovery ? 'A dormant account' : 'Something else')}
      </TwoLines>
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

const FOUND = {
  columns: [
    ...COLUMNS,
    {
      title: 'Status',
      cell: ({ status }) => <Pill words={TICKET_STATES} value={status} />,
    },
    timeColumn('Last change', 'updatedAt'),
  ],
  empty: {
    icon: mdiForumOutline,
    title: 'No ticket found',
    text: 'Enter a ticket, order or mobile number, or whole words from a message.',
  },
};

export function Tickets() {
  const { status, q, orderId, userId } = useFilters();
  const isSearch = Boolean(q || orderId || userId);
  const view = (isSearch && FOUND) || (status ? HANDLED : WAITING);
  const list = useList(view === WAITING ? '/tickets/waiting' : '/tickets', {
    status,
    q,
    orderId,
    userId,
  });
  const waiting = useRecord('/counts').data?.tickets;
  const tabs = [
    { title: 'Waiting', count: waiting },
    { title: 'Answered', status: 'answered' },
    { title: 'Closed', status: 'closed' },
  ];
  return (
    <Page
      title="Tickets"
      actions={<SearchBox path="/tickets" label="Number or words" />}
    >
      <Tabs path="/tickets" tabs={tabs} current={isSearch ? null : status} />
      <PagedTable label="Tickets" list={list} {...view} />
    </Page>
  );
}
