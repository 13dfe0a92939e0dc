import { mdiPackageVariantRemove } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { returnRefund } from '@potli/rules/refunds.js';
import { unclaimedLines } from '@potli/rules/returns.js';
import { parseMessage } from '@potli/rules/tickets.js';
import { useWatch } from 'react-hook-form';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Facts } from '../../components/Facts.jsx';
import { ReasonField, refundFactsOf } from './parts.jsx';
import { requireSome, unitFields } from './units.jsx';

const ConfirmLabel = ({ refundOf }) =>
  `Refund ${formatRupees(refundOf(useWatch()).refundP)}`;

const Breakdown = ({ refundOf }) => (
  <Facts facts={refundFactsOf(refundOf(useWatch()))} />
);

/** A guarantee refund that names its units. */
export function RefundItems({ order }) {
  const { id, number, refundableP } = order;
  const lines = unclaimedLines(order);
  const { parsers, fields, unitsIn } = unitFields('refund', lines);
  const refundOf = values => returnRefund(order, unitsIn(values));
  return (
    !order.canCancel &&
    lines.length > 0 && (
      <Action
        label="Refund items"
        icon={mdiPackageVariantRemove}
        title={`Refund items of ${number}`}
        confirm={<ConfirmLabel refundOf={refundOf} />}
        parsers={{ ...parsers, reason: parseMessage }}
        send={(values, clientRequestId) =>
          api.post(`/orders/${id}/refund`, {
            lines: requireSome(unitsIn(values)),
            reason: values.reason,
            refundableP,
            clientRequestId,
          })
        }
        done="Refund made"
      >
        <p>
          Enter the units that are missing, or that the shopper need not send
          back. They cannot be returned afterwards.
        </p>
        {fields}
        <Breakdown refundOf={refundOf} />
        <ReasonField isForStaff />
      </Action>
    )
  );
}
