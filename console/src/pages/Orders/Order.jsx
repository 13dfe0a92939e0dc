import { mdiBadgeAccountOutline, mdiHistory, mdiTruckOutline } from '@mdi/js';
import { formatAddress } from '@potli/rules/address.js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { ShopperCard } from '../../components/Shopper.jsx';
import { Loaded } from '../../components/States.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { actionEvent } from '../../utils/actions.js';
import { ORDER_STATES } from '../../utils/words.js';
import { PaymentsCard, RefundsCard } from '../Payments/parts.jsx';
import { TicketsCard } from '../Tickets/TicketsCard.jsx';
import { FailDelivery } from './CallingOff.jsx';
import { InvoicesCard } from './InvoicesCard.jsx';
import { ItemCards } from './ItemCards.jsx';
import { arrivalOf, OrderPill, showsMoney } from './parts.jsx';
import { ReturnCard } from './ReturnCard.jsx';
import { EditTracking, hasNextStep, NextStep } from './Steps.jsx';

const ON_THE_ROAD = ['shipped', 'outForDelivery'];

const statusEvent = ({ status, at }) => ({
  label: ORDER_STATES[status][0],
  at,
});

const DeliveryCard = ({ order, order: { address } }) => (
  <Card icon={mdiTruckOutline} title="Delivery">
    <address>
      <b>{address.name}</b>
      {address.phone && ` · ${address.phone}`}
      <p className="typed">
        {formatAddress(address)}, {address.state}
      </p>
    </address>
    <Facts
      facts={{
        ...arrivalOf(order),
        'Buyer’s GSTIN': order.buyerGstin,
        Courier: order.courier,
        'Tracking number': order.trackingNumber,
        'Why it failed': order.deliveryFailure,
      }}
    />
    {ON_THE_ROAD.includes(order.status) && (
      <div className="row">
        <EditTracking order={order} />
      </div>
    )}
  </Card>
);

const Details = ({ order }) => (
  <div className="split">
    <div className="stack">
      {order.returns
        ?.map((entry, index) => (
          <ReturnCard
            key={entry.id}
            order={order}
            entry={entry}
            title={index > 0 ? `Return ${index + 1}` : 'Return'}
          />
        ))
        .reverse()}
      <ItemCards order={order} />
      {showsMoney(order) && (
        <>
          {order.invoices.length > 0 && <InvoicesCard orderId={order.id} />}
          <PaymentsCard payments={order.payments} />
          <RefundsCard refunds={order.refunds} />
        </>
      )}
      {order.actions.length > 0 && (
        <Card icon={mdiBadgeAccountOutline} title="What staff did">
          <Timeline events={order.actions.map(actionEvent)} />
        </Card>
      )}
    </div>
    <div className="stack">
      <DeliveryCard order={order} />
      <Card icon={mdiHistory} title="Timeline">
        <Timeline events={order.statusHistory.map(statusEvent)} />
      </Card>
      {showsMoney(order) && <TicketsCard orderId={order.id} />}
      {showsMoney(order) && <ShopperCard shopper={order.shopper} />}
    </div>
  </div>
);

export function Order({ id }) {
  const query = useRecord(`/orders/${id}`);
  const order = query.data;
  const actions = hasNextStep(order?.status) && (
    <>
      {showsMoney(order) && <FailDelivery order={order} />}
      <NextStep order={order} kind="primary" />
    </>
  );
  return (
    <Page
      title={order ? `Order ${order.number}` : 'Order'}
      back={{ href: '/orders', label: 'orders' }}
      badge={order && <OrderPill order={order} />}
      actions={actions}
    >
      <Loaded query={query}>{() => <Details order={order} />}</Loaded>
    </Page>
  );
}
