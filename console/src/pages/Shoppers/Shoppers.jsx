import { mdiAccountSearchOutline } from '@mdi/js';
import { useList } from '../../api/queries.js';
import { SearchBox, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { nameOf } from '../../components/Shopper.jsx';
import {
  moneyColumn,
  PagedTable,
  RowLink,
  timeColumn,
  TwoLines,
} from '../../components/Table.jsx';
import { StandingPill } from './Standing.jsx';

const COLUMNS = [
  {
    title: 'Shopper',
    cell: shopper => (
      <TwoLines below={shopper.phone ?? `Was ${shopper.formerPhone}`}>
        <RowLink href={`/shoppers/${shopper.id}`}>{nameOf(shopper)}</RowLink>
      </TwoLines>
    ),
  },
  { title: 'Account', cell: shopper => <StandingPill shopper={shopper} /> },
  moneyColumn('Wallet', 'walletBalancePaise'),
  timeColumn('Joined', 'createdAt'),
];

export function Shoppers() {
  const { q } = useFilters();
  const empty = {
    icon: mdiAccountSearchOutline,
    title: q ? 'No shopper found' : 'Find a shopper',
    text: 'Enter a whole mobile number to see its account, and any that had the number before.',
  };
  return (
    <Page
      title="Shoppers"
      actions={<SearchBox path="/shoppers" label="Mobile number" />}
    >
      <PagedTable
        label="Shoppers"
        list={useList('/shoppers', { q })}
        columns={COLUMNS}
        empty={empty}
      />
    </Page>
  );
}
