import {
  mdiChartBoxOutline,
  mdiPackageVariantClosed,
  mdiTicketPercentOutline,
} from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { api } from '../../api/client.js';
import { useList, useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { Loaded } from '../../components/States.jsx';
import {
  moneyColumn,
  PagedTable,
  RowLink,
  timeColumn,
} from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import { formatCount, ORDER_STATES, rupeesIfAny } from '../../utils/words.js';
import { CouponState, describeUses, describeValue } from './parts.jsx';

const ORDER_COLUMNS = [
  {
    title: 'Order',
    cell: ({ id, number }) => (
      <RowLink href={`/orders/${id}`}>{number}</RowLink>
    ),
  },
  {
    title: 'Status',
    cell: ({ status }) => <Pill words={ORDER_STATES} value={status} />,
  },
  moneyColumn('Off goods', 'couponP'),
  moneyColumn('Total', 'totalP'),
  timeColumn('Made', 'createdAt'),
];

const NO_ORDERS = {
  icon: mdiPackageVariantClosed,
  title: 'Not used yet',
  text: 'Orders made with this coupon will be listed here.',
};

const EndCoupon = ({ coupon: { id, code } }) => (
  <Action
    label="End"
    kind="danger"
    title={`End ${code}?`}
    confirm="End coupon"
    send={() => api.post(`/coupons/${id}/end`)}
    done="Coupon ended"
  >
    <p>Carts lose it at once. Orders already made keep it.</p>
  </Action>
);

const Summary = ({ coupon }) => (
  <div className="pair">
    <Card icon={mdiTicketPercentOutline} title="Terms">
      <Facts
        facts={{
          Gives: describeValue(coupon),
          Minimum: rupeesIfAny(coupon.minimumP),
          Categories: coupon.categories.join(', '),
          Brands: coupon.brands.join(', '),
          For: coupon.firstOrderOnly ? 'A first order' : 'Any order',
          'Uses for each number': coupon.usesPerNumber ?? 'No limit',
          'Offered in the cart': coupon.isListed ? 'Yes' : 'No',
          Starts: formatTime(coupon.startsAt),
          Ends: coupon.endsAt && formatTime(coupon.endsAt),
        }}
      />
    </Card>
    <Card icon={mdiChartBoxOutline} title="Use">
      <Facts
        facts={{
          Uses: describeUses(coupon),
          'Held by unpaid orders': formatCount(coupon.unpaidUses),
          'Taken off goods': formatRupees(coupon.givenP),
          Sales: formatRupees(coupon.salesP),
        }}
      />
    </Card>
  </div>
);

export function Coupon({ id }) {
  const query = useRecord(`/coupons/${id}`);
  const orders = useList(`/coupons/${id}/orders`);
  const coupon = query.data;
  return (
    <Page
      title={coupon?.code ?? 'Coupon'}
      badge={coupon && <CouponState coupon={coupon} />}
      back={{ href: '/coupons', label: 'coupons' }}
      actions={
        coupon && coupon.state !== 'ended' && <EndCoupon coupon={coupon} />
      }
    >
      <Loaded query={query}>
        {() => (
          <>
            <Summary coupon={coupon} />
            <PagedTable
              label="Orders"
              list={orders}
              columns={ORDER_COLUMNS}
              empty={NO_ORDERS}
            />
          </>
        )}
      </Loaded>
    </Page>
  );
}
