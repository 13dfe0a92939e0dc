import {
  mdiBookOpenOutline,
  mdiReceiptTextOutline,
  mdiScaleBalance,
  mdiTruckOutline,
} from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { Card } from '../../components/Card.jsx';
import { Facts } from '../../components/Facts.jsx';
import { moneyColumn, Table, TwoLines } from '../../components/Table.jsx';
import { formatCount } from '../../utils/words.js';

const COMPARISONS = {
  gstr1: ['GSTR-1', 'Against the sales register'],
  sales: ['Sales', 'The register and what it leaves out, against the ledger'],
  settlements: ['The gateway’s settlements', 'Against the ledger'],
  cash: ['Cash collected by couriers', 'Against the ledger'],
};

const ACCOUNTS = {
  bank: 'With payment partners',
  cash: 'Cash with couriers',
  cashback: 'Cashback',
  chargebacks: 'Chargebacks',
  forfeited: 'Balances given up',
  gatewayFees: 'Gateway fees',
  gstOnFees: 'GST on fees',
  held: 'Wallet money on hold',
  payees: 'UPI transfers',
  refundsPayable: 'Refunds payable',
  sales: 'Sales',
  settled: 'Settled to the shop',
  store: 'With app stores',
  wallet: 'Wallets',
  writtenOff: 'Written off',
};

export const Amounts = ({ amounts }) => (
  <Facts
    facts={Object.fromEntries(
      Object.entries(amounts).map(([label, paise]) => [
        label,
        formatRupees(paise),
      ]),
    )}
  />
);

export const ComparisonsCard = ({ comparisons }) => (
  <Card icon={mdiScaleBalance} title="Do the books agree?">
    <ul className="rows">
      {Object.entries(COMPARISONS).map(([name, [label, against]]) => {
        const { totalP, expectedP } = comparisons[name];
        const offP = totalP - expectedP;
        return (
          <li key={name}>
            <TwoLines below={against}>{label}</TwoLines>
            <b>{formatRupees(totalP)}</b>
            <span className={`pill ${offP ? 'negative' : 'positive'}`}>
              {offP ? `Off by ${formatRupees(offP)}` : 'Agrees'}
            </span>
          </li>
        );
      })}
    </ul>
  </Card>
);

export const SalesCard = ({ register, bridge, comparisons }) => (
  <Card
    icon={mdiReceiptTextOutline}
    title="From the register to the ledger"
    note={`Invoices: ${formatCount(register.invoices)} · Credit notes: ${formatCount(register.creditNotes)}`}
  >
    <Amounts
      amounts={{
        'Invoices, less credit notes': register.totalP,
        'Paid, but not invoiced this month': bridge.paidNotInvoicedP,
        'Invoiced, but not paid this month': bridge.invoicedNotPaidP,
        'Refunded with no credit note': bridge.refundedNotCreditedP,
        'Credited with no refund': bridge.creditedNotRefundedP,
        'Recharges, bills, flights and membership': bridge.servicesP,
        'Sales in the ledger': comparisons.sales.expectedP,
      }}
    />
  </Card>
);

const TableCard = ({ icon, title, empty, ...table }) => (
  <Card icon={icon} title={title}>
    {table.rows.length > 0 ? (
      <Table label={title} {...table} />
    ) : (
      <p>{empty}</p>
    )}
  </Card>
);

export const LedgerCard = ({ accounts }) => (
  <TableCard
    icon={mdiBookOpenOutline}
    title="The ledger"
    empty="No money moved in this month."
    rows={accounts}
    columns={[
      { title: 'Account', cell: ({ account }) => ACCOUNTS[account] ?? account },
      moneyColumn('Debits', 'debitP'),
      moneyColumn('Credits', 'creditP'),
    ]}
  />
);

export const CouriersCard = ({ couriers }) => (
  <TableCard
    icon={mdiTruckOutline}
    title="Cash by courier"
    empty="No cash was collected in this month."
    rows={couriers}
    columns={[
      { title: 'Courier', cell: ({ courier }) => courier ?? 'None named' },
      {
        title: 'Parcels',
        end: true,
        cell: ({ parcels }) => formatCount(parcels),
      },
      moneyColumn('Collected', 'collectedP'),
    ]}
  />
);
