import { mdiBankTransferIn } from '@mdi/js';
import { useList } from '../../api/queries.js';
import { Page } from '../../components/Page.jsx';
import { moneyColumn, PagedTable, TwoLines } from '../../components/Table.jsx';
import { formatDay } from '../../utils/time.js';

const COLUMNS = [
  {
    title: 'Day and UTR',
    cell: ({ day, utr }) => <TwoLines below={utr}>{formatDay(day)}</TwoLines>,
  },
  moneyColumn('Payments', 'paymentsP'),
  moneyColumn('Refunds', 'refundsP'),
  moneyColumn('Chargebacks', 'chargebacksP'),
  moneyColumn('Fees', 'feesP'),
  moneyColumn('GST on fees', 'taxP'),
  moneyColumn('Other', 'otherP'),
  moneyColumn('Paid to the shop', 'netP'),
];

const NONE_YET = {
  icon: mdiBankTransferIn,
  title: 'No settlements yet',
  text: 'The gateway pays the shop after about two working days. Each transfer appears here the day after, to match with your bank statement.',
};

export function Settlements() {
  const list = useList('/settlements');
  return (
    <Page title="Settlements">
      <PagedTable
        label="Settlements"
        list={list}
        columns={COLUMNS}
        empty={NONE_YET}
      />
    </Page>
  );
}
