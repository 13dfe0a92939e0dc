import { DELIVERY_STEPS } from '@potli/rules/returns.js';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client.js';
import { Action } from '../../components/Action.jsx';
import { Button } from '../../components/Button.jsx';
import { Field } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { formatCount, ORDER_STATES } from '../../utils/words.js';
import { Papers } from './Papers.jsx';
import { countOrders } from './parts.jsx';

// Few enough that each request is answered well inside its time limit.
const ORDERS_PER_REQUEST = 25;

const isBeforeDispatch = status => ['placed', 'packed'].includes(status);

const QUESTIONS = {
  packed: <p>Each shopper is told.</p>,
  shipped: (
    <>
      <p>Each order gets its invoice, which cannot be changed afterwards.</p>
      <Field
        name="courier"
        label="Courier"
        maxLength={60}
        hint="For the orders that have none yet."
      />
    </>
  ),
  outForDelivery: <p>Each shopper is told to expect it today.</p>,
  delivered: (
    <p>
      This cannot be undone. It records cash as collected, and credits cashback.
    </p>
  ),
};

/** Gives a `send` for a dialog. After a failure, the next try goes on from where it stopped. */
function advancing(orderIds, step) {
  const report = { changedIds: [], unchangedCount: 0, refused: [] };
  let sentCount = 0;
  return async ({ courier }) => {
    for (; sentCount < orderIds.length; sentCount += ORDERS_PER_REQUEST) {
      const { changedIds, refused } = await api.post('/orders/advance', {
        ...step,
        courier,
        orderIds: orderIds.slice(sentCount, sentCount + ORDERS_PER_REQUEST),
      });
      report.changedIds.push(...changedIds);
      report.refused.push(...refused);
    }
    return report;
  };
}

function AdvanceAll({ from, orderIds, onReport }) {
  const status = DELIVERY_STEPS[DELIVERY_STEPS.indexOf(from) + 1];
  const step = ORDER_STATES[status][0].toLowerCase();
  const advance = advancing(orderIds, { from, status });
  const outcome = {
    done: `marked ${step}`,
    haveShipped: !isBeforeDispatch(status),
  };
  return (
    <Action
      kind="primary"
      label={`Mark ${formatCount(orderIds.length)} ${step}`}
      title={`Mark ${countOrders(orderIds.length)} ${step}?`}
      confirm={`Yes, ${step}`}
      send={async values =>
        onReport({ ...(await advance(values)), ...outcome })
      }
    >
      {QUESTIONS[status]}
    </Action>
  );
}

/** Selects orders of one queue, and offers what can be done with them all. */
export function Batch({ status, count, selectedIds, onSelect, onReport }) {
  const selectAll = useMutation({
    mutationFn: () => api.get('/orders/queue/ids', { status }),
    onSuccess: ({ items }) => onSelect(items),
  });
  return (
    <div className="row batch" role="group" aria-label="Selected orders">
      {selectedIds.length < count && (
        <Button busy={selectAll.isPending} onClick={() => selectAll.mutate()}>
          Select the whole queue
        </Button>
      )}
      {selectAll.error && (
        <Notice tone="negative">{selectAll.error.message}</Notice>
      )}
      {selectedIds.length > 0 ? (
        <>
          <b>{formatCount(selectedIds.length)} selected</b>
          <Button kind="quiet" onClick={() => onSelect([])}>
            Clear
          </Button>
          <div className="row end">
            <Papers
              orderIds={selectedIds}
              haveShipped={!isBeforeDispatch(status)}
            />
            <AdvanceAll
              from={status}
              orderIds={selectedIds}
              onReport={onReport}
            />
          </div>
        </>
      ) : (
        <small>
          Or tick some orders, to print their papers and move them on together.
        </small>
      )}
    </div>
  );
}
