import {
  mdiBankOutline,
  mdiCashRefund,
  mdiCheckAll,
  mdiCogOutline,
  mdiGavel,
  mdiTimerSand,
} from '@mdi/js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Page } from '../../components/Page.jsx';
import { shopperColumn } from '../../components/Shopper.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import {
  moneyColumn,
  RowLink,
  Table,
  timeColumn,
  TwoLines,
} from '../../components/Table.jsx';
import { formatTime } from '../../utils/time.js';
import { formatCount } from '../../utils/words.js';
import { RefundPill } from './parts.jsx';
import { PAYMENT_COLUMNS } from './Payments.jsx';

const paymentColumn = {
  title: 'Payment',
  cell: ({ paymentId }) =>
    paymentId && (
      <RowLink href={`/payments/${encodeURIComponent(paymentId)}`}>
        {paymentId}
      </RowLink>
    ),
};

const KINDS = {
  disputes: {
    icon: mdiGavel,
    title: 'Chargebacks to answer',
    advice:
      'Answer each in the gateway’s dashboard. One that is not answered in time is lost.',
    columns: [
      paymentColumn,
      shopperColumn,
      moneyColumn('Amount', 'amountP'),
      {
        title: 'Answer by',
        end: true,
        cell: ({ respondBy }) => respondBy && formatTime(respondBy),
      },
    ],
  },
  differences: {
    icon: mdiBankOutline,
    title: 'Differences with the bank',
    advice: 'These need a person: take each up with the bank.',
    columns: [
      paymentColumn,
      moneyColumn('Our books', 'oursP'),
      moneyColumn('The bank', 'banksP'),
      timeColumn('Found', 'foundAt'),
    ],
  },
  payments: {
    icon: mdiTimerSand,
    title: 'Stuck payments',
    advice:
      'The bank has given no final answer or reversal. Potli keeps asking.',
    columns: PAYMENT_COLUMNS,
  },
  refunds: {
    icon: mdiCashRefund,
    title: 'Refunds not landed',
    advice:
      'Potli follows each until it lands, and asks the shopper where to send one that is refused. Do not refund it a second time.',
    columns: [
      paymentColumn,
      shopperColumn,
      { title: 'State', cell: refund => <RefundPill refund={refund} /> },
      moneyColumn('Amount', 'amountP'),
      timeColumn('Started', 'createdAt'),
    ],
  },
  jobs: {
    icon: mdiCogOutline,
    title: 'Jobs that keep failing',
    advice: 'Each is retried until it passes.',
    columns: [
      {
        title: 'Job',
        cell: job => <TwoLines below={job.lastError}>{job.name}</TwoLines>,
      },
      paymentColumn,
      { title: 'Failures', end: true, cell: job => job.failures },
      timeColumn('Next try', 'runAt'),
    ],
  },
};

function Kind({ icon, title, advice, columns, items, total }) {
  const note =
    total > items.length
      ? `The oldest ${items.length} of ${formatCount(total)}`
      : total;
  return (
    <Card icon={icon} title={title} note={note}>
      <p>{advice}</p>
      <Table label={title} columns={columns} rows={items} />
    </Card>
  );
}

function Report({ problems }) {
  const kinds = Object.keys(KINDS).filter(kind => problems[kind].total > 0);
  return (
    <>
      <p>
        {problems.reconciledAt
          ? `Last compared with the gateway’s settlements on ${formatTime(problems.reconciledAt)}.`
          : 'The first daily comparison with the gateway’s settlements has yet to run.'}
      </p>
      {kinds.map(kind => (
        <Kind key={kind} {...KINDS[kind]} {...problems[kind]} />
      ))}
      {kinds.length === 0 && (
        <Empty
          icon={mdiCheckAll}
          title="Nothing is stuck"
          text="Payments and refunds that are still open after five minutes appear here, as do differences with the bank."
        />
      )}
    </>
  );
}

export function Problems() {
  const query = useRecord('/problems');
  return (
    <Page title="Problems">
      <Loaded query={query}>
        {problems => <Report problems={problems} />}
      </Loaded>
    </Page>
  );
}
