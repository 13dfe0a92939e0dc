import { mdiTicketPercentOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { useList } from '../../api/queries.js';
import { Page } from '../../components/Page.jsx';
import {
  moneyColumn,
  PagedTable,
  RowLink,
  TwoLines,
} from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';
import { NewCoupon } from './NewCoupon.jsx';
import { CouponState, describeUses, describeValue } from './parts.jsx';

const conditionsOf = ({ minimumP, categories, brands, firstOrderOnly }) =>
  joinFacts(
    minimumP > 0 && `From ${formatRupees(minimumP)}`,
    ...categories,
    ...brands,
    firstOrderOnly && 'First order',
  );

const COLUMNS = [
  {
    title: 'Code',
    cell: ({ id, code, isListed }) => (
      <TwoLines below={isListed ? 'Offered in the cart' : 'Must be typed'}>
        <RowLink href={`/coupons/${id}`}>{code}</RowLink>
      </TwoLines>
    ),
  },
  { title: 'State', cell: coupon => <CouponState coupon={coupon} /> },
  {
    title: 'Gives',
    cell: coupon => (
      <TwoLines below={conditionsOf(coupon)}>{describeValue(coupon)}</TwoLines>
    ),
  },
  {
    title: 'Ends',
    cell: ({ endsAt }) => (endsAt ? formatTime(endsAt) : 'No end'),
  },
  { title: 'Uses', end: true, cell: describeUses },
  moneyColumn('Off goods', 'givenP'),
  moneyColumn('Sales', 'salesP'),
];

const EMPTY = {
  icon: mdiTicketPercentOutline,
  title: 'No coupons',
  text: 'Make one for a percentage, an amount or free delivery.',
};

export function Coupons() {
  const list = useList('/coupons');
  return (
    <Page title="Coupons" actions={<NewCoupon />}>
      <PagedTable label="Coupons" list={list} columns={COLUMNS} empty={EMPTY} />
    </Page>
  );
}
