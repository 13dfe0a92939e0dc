import { METHODS } from '@potli/rules/payMethods.js';
import {
  mdiBadgeAccountOutline,
  mdiHistory,
  mdiPackageVariantClosed,
  mdiTruckOutline,
} from '@mdi/js';
import { formatAddress } from '@potli/rules/address.js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { ShopperCard } from '../../components/Shopper.jsx';
import { Loaded } from '../../components/States.jsx';
import { Timeline } from '../../components/Timeline.jsx';
import { describeAction } from '../../utils/actions.js';
import { joinFacts, ORDER_STATES } from '../../utils/words.js';
import { PaymentsCard, RefundsCard } from '../Payments/parts.jsx';
import { GuaranteeRefund } from './GuaranteeRefund.jsx';
import { arrivalOf, Lines, totalsOf } from './parts.jsx';
import { ReturnCard } from './ReturnCard.jsx';
import { EditTracking, FailDelivery, hasNextStep, NextStep } from './Steps.jsx';

const ON_THE_ROAD = ['shipped', 'outForDelivery'];

const statusEvent = ({ status, at }) => ({
  label: ORDER_STATES[status][0],
  at,
});

function actionEvent(entry) {
  const { label, facts, who } = describeAction(entry);
  return { label, note: joinFacts(who, facts), at: entry.at };
}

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
        .map((entry, index) => (
          <ReturnCard
            key={entry.id}
            order={order}
            entry={entry}
            title={index > 0 ? `Return ${index + 1}` : 'Return'}
          />
        ))
        .reverse()}
      <Card
        icon={mdiPackageVariantClosed}
        title="Items"
        note={METHODS[order.payMethod].label}
      >
        <Lines lines={order.lines} />
        <Facts facts={totalsOf(order)} />
        <GuaranteeRefund order={order} />
      </Card>
      <PaymentsCard payments={order.payments} />
      <RefundsCard refunds={order.refunds} />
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
      <ShopperCard shopper={order.shopper} />
    </div>
  </div>
);

export function Order({ id }) {
  const query = useRecord(`/orders/${id}`);
  const order = query.data;
  const actions = hasNextStep(order?.status) && (
    <>
      <FailDelivery order={order} />
      <NextStep order={order} kind="primary" />
    </>
  );
  return (
    <Page
      title={order ? `Order ${order.number}` : 'Order'}
      back={{ href: '/orders', label: 'orders' }}
      badge={order && <Pill words={ORDER_STATES} value={order.status} />}
      actions={actions}
    >
      <Loaded query={query}>{() => <Details order={order} />}</Loaded>
    </Page>
  );
}
