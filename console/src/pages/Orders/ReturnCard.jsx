import { mdiKeyboardReturn } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { parseMessage } from '@potli/rules/tickets.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Field } from '../../components/Form.jsx';
import { Pill } from '../../components/Pill.jsx';
import { formatTime } from '../../utils/time.js';
import { RETURN_STATES, rupeesIfAny } from '../../utils/words.js';
import { Lines } from './parts.jsx';

const Decision = ({ order, entry: { id: returnId, refundP }, lines }) => (
  <div className="row">
    <Action
      label="Receive return"
      kind="primary"
      title="Have these come back?"
      confirm={`Restock and refund ${formatRupees(refundP)}`}
      send={() => api.post(`/orders/${order.id}/receive-return`, { returnId })}
      done="Return received and refunded"
    >
      <Lines lines={lines} />
      <p>A refund cannot be undone.</p>
    </Action>
    <Action
      label="Reject return"
      kind="danger"
      title="Reject this return?"
      confirm="Reject"
      parsers={{ reason: parseMessage }}
      send={({ reason }) =>
        api.post(`/orders/${order.id}/reject-return`, { returnId, reason })
      }
      done="Return rejected"
    >
      <Field
        as="textarea"
        name="reason"
        label="Reason"
        rows={3}
        hint="The shopper sees this."
      />
    </Action>
  </div>
);

export function ReturnCard({ order, entry, title }) {
  const lines = entry.lines.map(({ productId, qty }) => ({
    ...order.lines.find(line => line.productId === productId),
    qty,
    returnedQty: 0,
  }));
  return (
    <Card
      icon={mdiKeyboardReturn}
      title={title}
      note={<Pill words={RETURN_STATES} value={entry.status} />}
    >
      <p className="typed">“{entry.reason}”</p>
      <Lines lines={lines} />
      <Facts
        facts={{
          Asked: formatTime(entry.createdAt),
          'Cashback taken back': rupeesIfAny(entry.cashbackP),
          Refund: rupeesIfAny(entry.refundP),
          'Why rejected': entry.rejection,
        }}
      />
      {entry.status === 'open' && (
        <Decision order={order} entry={entry} lines={lines} />
      )}
    </Card>
  );
}
