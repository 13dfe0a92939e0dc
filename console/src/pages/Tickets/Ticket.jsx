import { mdiCheck, mdiPackageVariantClosed } from '@mdi/js';
import { Link } from 'wouter';
import { api } from '../../api/client.js';
import { useRecord } from '../../api/queries.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Page } from '../../components/Page.jsx';
import { Pill } from '../../components/Pill.jsx';
import { nameOf, ShopperCard } from '../../components/Shopper.jsx';
import { Loaded, Notice } from '../../components/States.jsx';
import { CLAIMS, joinFacts, TICKET_STATES } from '../../utils/words.js';
import { GuaranteeRefund } from '../Orders/GuaranteeRefund.jsx';
import { arrivalOf, Lines, OrderPill, totalsOf } from '../Orders/parts.jsx';
import { PaymentsCard } from '../Payments/parts.jsx';
import { Conversation } from './Conversation.jsx';

const CloseTicket = ({ ticket: { id, messageCount } }) => (
  <Action
    label="Close ticket"
    icon={mdiCheck}
    title="Close this ticket?"
    confirm="Close ticket"
    send={() => api.post(`/tickets/${id}/close`, { messageCount })}
    done="Ticket closed"
  >
    <p>It opens again if the shopper writes back.</p>
  </Action>
);

const OrderCard = ({ order }) => (
  <Card
    icon={mdiPackageVariantClosed}
    title="Order"
    note={<Link href={`/orders/${order.id}`}>{order.number}</Link>}
  >
    <Lines lines={order.lines} />
    <Facts
      facts={{
        Status: <OrderPill order={order} />,
        ...arrivalOf(order),
        Courier: joinFacts(order.courier, order.trackingNumber),
        ...totalsOf(order),
      }}
    />
    <GuaranteeRefund order={order} />
  </Card>
);

const writerOf = ({ isRecovery, shopper }) =>
  isRecovery ? 'the number’s holder' : nameOf(shopper);

export function Ticket({ id }) {
  const query = useRecord(`/tickets/${id}`);
  const ticket = query.data;
  return (
    <Page
      title={ticket ? `Ticket from ${writerOf(ticket)}` : 'Ticket'}
      back={{ href: '/tickets', label: 'tickets' }}
      badge={ticket && <Pill words={TICKET_STATES} value={ticket.status} />}
      actions={
        ticket && ticket.status !== 'closed' && <CloseTicket ticket={ticket} />
      }
    >
      <Loaded query={query}>
        {({ claim, order, payments, paymentId, shopper }) => (
          <div className="split">
            <div className="stack">
              {claim && (
                <Notice>
                  A claim under the purchase guarantee: <b>{CLAIMS[claim]}</b>
                </Notice>
              )}
              {ticket.isRecovery && (
                <Notice>
                  Whoever has this number says that its dormant account is
                  theirs. They cannot read replies, so call them. Tell them
                  nothing from the account, and if they show that it is theirs,{' '}
                  <Link href={`/shoppers/${shopper.id}`}>reopen it</Link>.
                </Notice>
              )}
              <Conversation ticket={ticket} writer={writerOf(ticket)} />
            </div>
            <div className="stack">
              {order && <OrderCard order={order} />}
              <PaymentsCard payments={payments} askedAbout={paymentId} />
              <ShopperCard shopper={shopper} />
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
