import {
  mdiBankOutline,
  mdiCashRefund,
  mdiCellphone,
  mdiCheckAll,
  mdiCogOutline,
  mdiGavel,
  mdiTimerSand,
  mdiWalletOutline,
} from '@mdi/js';
import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { useIsAdmin, useRecord } from '../../api/queries.js';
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
import { formatCount, joinFacts } from '../../utils/words.js';
import { RefundPill } from './parts.jsx';
import { PAYMENT_COLUMNS } from './Payments.jsx';
import {
  AnswerChargeback,
  EmptyWallet,
  FailPurchase,
  RedirectRefund,
  WriteOff,
} from './PuttingRight.jsx';

const shortId = id => `…${id.slice(-12)}`;

const paymentColumn = {
  title: 'Payment',
  cell: ({ paymentId }) =>
    paymentId && (
      <RowLink href={`/payments/${encodeURIComponent(paymentId)}`}>
        {shortId(paymentId)}
      </RowLink>
    ),
};

const KINDS = {
  disputes: {
    icon: mdiGavel,
    correction: dispute => <AnswerChargeback dispute={dispute} />,
    title: 'Chargebacks to answer',
    advice:
      'Answer each in the gateway’s dashboard, then record it here. One that is not answered in time is lost.',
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
    correction: difference => <WriteOff difference={difference} />,
    title: 'Differences with the bank',
    advice:
      'Take each up with the bank. An administrator can write off one that will not be mended.',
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
    correction: refund => <RedirectRefund refund={refund} />,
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
  purchases: {
    icon: mdiCellphone,
    correction: purchase => <FailPurchase purchase={purchase} />,
    title: 'Recharges, bills and flights',
    advice:
      'The operator, biller or airline has given no final answer. Potli keeps asking.',
    columns: [
      {
        title: 'Purchase',
        cell: ({ paymentId, title, purpose, status }) => (
          <TwoLines
            below={joinFacts(
              PURPOSES[purpose].label,
              status === 'cancelling' && 'Being cancelled',
            )}
          >
            <RowLink href={`/payments/${paymentId}`}>{title}</RowLink>
          </TwoLines>
        ),
      },
      shopperColumn,
      moneyColumn('Amount', 'amountP'),
      timeColumn('Since', 'statusAt'),
    ],
  },
  wallets: {
    icon: mdiWalletOutline,
    correction: wallet => <EmptyWallet wallet={wallet} />,
    title: 'Money in deleted accounts',
    advice:
      'A payout came back, or money arrived late. It is still owed to the account’s owner.',
    columns: [
      {
        title: 'Account',
        cell: ({ id }) => (
          <RowLink href={`/payments?q=${id}`}>{shortId(id)}</RowLink>
        ),
      },
      moneyColumn('Balance', 'balanceP'),
      timeColumn('Deleted', 'deletedAt'),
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

const correctionColumn = correction => ({
  title: 'Put right',
  end: true,
  cell: item => <div className="row end">{correction(item)}</div>,
});

function Kind({ icon, title, advice, columns, correction, items, total }) {
  const canCorrect = useIsAdmin() && correction;
  const note =
    total > items.length
      ? `The oldest ${items.length} of ${formatCount(total)}`
      : total;
  return (
    <Card icon={icon} title={title} note={note}>
      <p>{advice}</p>
      <Table
        label={title}
        columns={
          canCorrect ? [...columns, correctionColumn(correction)] : columns
        }
        rows={items}
      />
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
