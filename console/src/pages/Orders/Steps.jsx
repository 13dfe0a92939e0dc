import { mdiPencilOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { parseMessage } from '@potli/rules/tickets.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { required } from '../../utils/parsers.js';
import { ORDER_STATES } from '../../utils/words.js';
import { Lines } from './parts.jsx';

const advance = (order, status) => tracking =>
  api.post(`/orders/${order.id}/advance`, { ...tracking, status });

const trackingForm = ({ courier, trackingNumber }) => ({
  initial: { courier: courier ?? '', trackingNumber: trackingNumber ?? '' },
  parsers: { courier: required('Name the courier.') },
  children: (
    <>
      <p>The shopper sees both on their order.</p>
      <Field name="courier" label="Courier" maxLength={60} autoComplete="on" />
      <Field
        name="trackingNumber"
        label="Tracking number"
        maxLength={60}
        hint="Leave it empty for your own riders."
      />
    </>
  ),
});

const AtTheDoor = ({ order }) => (
  <>
    <p>
      This cannot be undone. The days for returns start now
      {order.cashbackP > 0 && ', and the cashback goes to the shopper’s wallet'}
      .
    </p>
    {order.payMethod === 'cod' && (
      <Notice>
        It also records {formatRupees(order.totalP)} as collected in cash.
      </Notice>
    )}
  </>
);

/** Status → the next one, and what its dialog holds. */
const NEXT = {
  placed: order => ({
    status: 'packed',
    children: <Lines lines={order.lines} />,
  }),
  packed: order => ({ status: 'shipped', ...trackingForm(order) }),
  shipped: () => ({
    status: 'outForDelivery',
    children: <p>The shopper is told to expect it today.</p>,
  }),
  outForDelivery: order => ({
    status: 'delivered',
    children: <AtTheDoor order={order} />,
  }),
};

export const hasNextStep = status => status in NEXT;

export function NextStep({ order, kind }) {
  const { status, ...dialog } = NEXT[order.status](order);
  const step = ORDER_STATES[status][0].toLowerCase();
  return (
    <Action
      label={`Mark ${step}`}
      kind={kind}
      title={`Is ${order.number} ${step}?`}
      confirm={`Yes, ${step}`}
      send={advance(order, status)}
      done={`${order.number} is ${step}`}
      {...dialog}
    />
  );
}

export const EditTracking = ({ order }) => (
  <Action
    label="Edit tracking"
    icon={mdiPencilOutline}
    title={`Tracking of ${order.number}`}
    confirm="Save tracking"
    send={advance(order, 'shipped')}
    done="Tracking saved"
    {...trackingForm(order)}
  />
);

export function FailDelivery({ order }) {
  const refundP = order.paidP - order.refundedP;
  return (
    <Action
      label={order.canCancel ? 'Cannot deliver' : 'Delivery failed'}
      kind="danger"
      title={`Call off ${order.number}?`}
      confirm={
        refundP > 0
          ? `Call off and refund ${formatRupees(refundP)}`
          : 'Call off'
      }
      parsers={{ reason: parseMessage }}
      send={typed => api.post(`/orders/${order.id}/fail-delivery`, typed)}
      done={`${order.number} is cancelled`}
    >
      <p>
        The order is cancelled and its items go back into stock. This cannot be
        undone.
      </p>
      <Field
        as="textarea"
        name="reason"
        label="Reason"
        rows={3}
        hint="The shopper sees this."
      />
    </Action>
  );
}
