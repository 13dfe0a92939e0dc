import { mdiHistory } from '@mdi/js';
import { Link, useLocation } from 'wouter';
import { withQuery } from '../../api/client.js';
import { useList, useRecord } from '../../api/queries.js';
import { useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { PagedTable, timeColumn, TwoLines } from '../../components/Table.jsx';
import { describeAction } from '../../utils/actions.js';

const PATHS = {
  order: '/orders',
  payment: '/payments',
  ticket: '/tickets',
  product: '/products',
  coupon: '/coupons',
  shopper: '/shoppers',
};

const COLUMNS = [
  { title: 'Who', cell: entry => describeAction(entry).who },
  {
    title: 'Did',
    cell(entry) {
      const { label, facts } = describeAction(entry);
      return <TwoLines below={facts}>{label}</TwoLines>;
    },
  },
  {
    title: 'On',
    cell({ action, subject, subjectId }) {
      const path = PATHS[action.split('.')[0]];
      return path ? (
        <Link href={`${path}/${subjectId}`}>{subject}</Link>
      ) : (
        subject
      );
    },
  },
  timeColumn('When', 'at'),
];

const EMPTY = {
  icon: mdiHistory,
  title: 'Nothing yet',
  text: 'Everything that staff do in the console is listed here.',
};

function WhoFilter({ staffId = '' }) {
  const [, navigate] = useLocation();
  const members = useRecord('/members').data?.items ?? [];
  const choose = ({ target }) =>
    navigate(withQuery('/log', { staffId: target.value }));
  return (
    <select aria-label="Whose actions" value={staffId} onChange={choose}>
      <option value="">Everyone</option>
      {members.map(({ id, name, removedAt }) => (
        <option key={id} value={id}>
          {removedAt ? `${name} (removed)` : name}
        </option>
      ))}
    </select>
  );
}

export function Log() {
  const { staffId } = useFilters();
  const list = useList('/actions', { staffId });
  return (
    <Page title="Action log" actions={<WhoFilter staffId={staffId} />}>
      <PagedTable label="Actions" list={list} columns={COLUMNS} empty={EMPTY} />
    </Page>
  );
}
