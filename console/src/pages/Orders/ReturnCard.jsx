import { mdiKeyboardReturn } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { parseMessage } from '@potli/rules/tickets.js';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { Pill } from '../../components/Pill.jsx';
import { formatTime } from '../../utils/time.js';
import { RETURN_REASONS, RETURN_STATES } from '../../utils/words.js';
import { Lines, ReasonField, refundFactsOf } from './parts.jsx';
import { goodsChoice } from './units.jsx';

function Receive({ order, entry: { id: returnId, refundP }, lines }) {
  const goods = goodsChoice(lines);
  return (
    <Action
      label="Receive return"
      kind="primary"
      title="Have these come back?"
      confirm={`Receive and refund ${formatRupees(refundP)}`}
      parsers={goods.parsers}
      send={values =>
        api.post(`/orders/${order.id}/receive-return`, {
          returnId,
          ...goods.choiceIn(values),
        })
      }
      done="Return received and refunded"
    >
      <Lines lines={lines} />
      {goods.fields}
      <p>A refund cannot be undone.</p>
    </Action>
  );
}

const Reject = ({ order, entry: { id: returnId } }) => (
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
    <ReasonField />
  </Action>
);

export function ReturnCard({ order, entry, title }) {
  const lines = entry.lines.map(({ productId, qty }) => ({
    ...order.lines.find(line => line.productId === productId),
    qty,
    returnedQty: 0,
    guaranteedQty: 0,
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
          Reason: RETURN_REASONS[entry.reasonCode],
          Asked: formatTime(entry.createdAt),
          ...(entry.status !== 'rejected' && refundFactsOf(entry)),
          'Why rejected': entry.rejection,
        }}
      />
      {entry.status === 'open' && (
        <div className="row">
          <Receive order={order} entry={entry} lines={lines} />
          <Reject order={order} entry={entry} />
        </div>
      )}
    </Card>
  );
}
