import { mdiPlaylistRemove } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { cancellationOf } from '@potli/rules/cancelling.js';
import { parseMessage } from '@potli/rules/tickets.js';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { ReasonField } from './parts.jsx';
import {
  goodsChoice,
  GoodsField,
  goodsParser,
  requireSome,
  unitFields,
} from './units.jsx';

export function FailDelivery({ order }) {
  const refundP = order.paidP - order.refundedP;
  const goods = goodsChoice(order.lines);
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
      parsers={{ reason: parseMessage, ...goods.parsers }}
      send={values =>
        api.post(`/orders/${order.id}/fail-delivery`, {
          reason: values.reason,
          ...goods.choiceIn(values),
        })
      }
      done={`${order.number} is cancelled`}
    >
      <p>The whole order is cancelled. This cannot be undone.</p>
      <ReasonField />
      {goods.fields}
    </Action>
  );
}

function ConfirmLabel({ order, unitsIn }) {
  const { amountP, refundP } = cancellationOf(order, unitsIn(useWatch()));
  if (amountP === 0) {
    return 'Cancel items';
  }
  return order.paymentId
    ? `Cancel and refund ${formatRupees(refundP)}`
    : `Cancel and collect ${formatRupees(order.totalP - amountP)}`;
}

export function CancelItems({ order }) {
  const { parsers, fields, unitsIn } = unitFields('cancel', order.lines);
  return (
    <Action
      label="Cancel some items"
      icon={mdiPlaylistRemove}
      title={`Cancel part of ${order.number}`}
      confirm={<ConfirmLabel order={order} unitsIn={unitsIn} />}
      parsers={{ ...parsers, reason: parseMessage, goods: goodsParser }}
      send={(values, clientRequestId) =>
        api.post(`/orders/${order.id}/cancel-lines`, {
          lines: requireSome(unitsIn(values)),
          reason: values.reason,
          restock: values.goods === 'all',
          totalP: order.totalP,
          clientRequestId,
        })
      }
      done="Items cancelled"
    >
      <p>Enter the units to cancel. The rest of the order goes on.</p>
      {fields}
      <ReasonField />
      <GoodsField />
    </Action>
  );
}
