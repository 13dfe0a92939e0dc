import { mdiPencilOutline } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { unitsIn } from '@potli/rules/cart.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Field } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { required } from '../../utils/parsers.js';
import { ORDER_STATES } from '../../utils/words.js';
import { Lines, RepackNotice } from './parts.jsx';

const advance = (order, status) => tracking =>
  api.post(`/orders/${order.id}/advance`, {
    ...tracking,
    status,
    from: order.status,
    units: unitsIn(order.lines),
  });

const trackingForm = order => ({
  initial: {
    courier: order.courier ?? '',
    trackingNumber: order.trackingNumber ?? '',
  },
  parsers: { courier: required('Name the courier.') },
  children: (
    <>
      <RepackNotice order={order} />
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
        It also records {formatRupees(order.totalP)} as collected in cash
        {order.courier && ` by ${order.courier}`}.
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
