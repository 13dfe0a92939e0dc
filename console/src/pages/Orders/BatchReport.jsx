import { mdiCheckAll } from '@mdi/js';
import { Link } from 'wouter';
import { create } from 'zustand';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Notice } from '../../components/States.jsx';
import { Table } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';
import { Papers } from './Papers.jsx';
import { countOrders } from './parts.jsx';

const LINE = { title: 'Line', cell: ({ line }) => line };

const COLUMNS = [
  {
    title: 'Order',
    cell: ({ orderId, number }) =>
      number && <Link href={`/orders/${orderId}`}>{number}</Link>,
  },
  {
    title: 'Why not',
    cell: ({ message }) => <span className="typed">{message}</span>,
  },
];

// Kept outside the page, so that it is still there after a visit to an order that it lists.
const useLatest = create(() => ({ report: null }));

export const showReport = report => useLatest.setState({ report });

export function BatchReport() {
  const { report } = useLatest();
  if (!report) {
    return null;
  }
  const { changedIds, unchangedCount, refused, done, haveShipped } = report;
  return (
    <Card
      icon={mdiCheckAll}
      title={`${countOrders(changedIds.length)} ${done}`}
      note={
        unchangedCount > 0 &&
        `${formatCount(unchangedCount)} already up to date`
      }
    >
      <div className="row">
        {changedIds.length > 0 && (
          <Papers orderIds={changedIds} haveShipped={haveShipped} />
        )}
        <Button kind="quiet" onClick={() => showReport(null)}>
          Close
        </Button>
      </div>
      {refused.length > 0 && (
        <>
          <Notice tone="negative">
            {formatCount(refused.length)} could not be changed.
          </Notice>
          <Table
            label="Not changed"
            columns={refused[0].line ? [LINE, ...COLUMNS] : COLUMNS}
            rows={refused}
          />
        </>
      )}
    </Card>
  );
}
