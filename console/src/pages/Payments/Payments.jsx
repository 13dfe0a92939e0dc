import { mdiCurrencyInr } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { useList } from '../../api/queries.js';
import { SearchBox, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { shopperColumn } from '../../components/Shopper.jsx';
import {
  PagedTable,
  RowLink,
  timeColumn,
  TwoLines,
} from '../../components/Table.jsx';
import { joinFacts } from '../../utils/words.js';
import { methodOf, PaymentPill } from './parts.jsx';

export const PAYMENT_COLUMNS = [
  {
    title: 'Payment',
    cell: ({ id, title, purpose, gatewayRef, source, payeeVpa }) => (
      <TwoLines
        below={joinFacts(
          PURPOSES[purpose].label,
          gatewayRef,
          payeeVpa && `${source.vpa} to ${payeeVpa}`,
        )}
      >
        <RowLink href={`/payments/${id}`}>{title}</RowLink>
      </TwoLines>
    ),
  },
  shopperColumn,
  { title: 'State', cell: payment => <PaymentPill payment={payment} /> },
  {
    title: 'Amount',
    end: true,
    cell: payment => (
      <TwoLines below={methodOf(payment)}>
        {formatRupees(payment.amountP)}
      </TwoLines>
    ),
  },
  timeColumn('Started', 'createdAt'),
];

const NONE_FOUND = {
  title: 'No payment found',
  text: 'Enter the shopper’s whole mobile number, the bank’s reference or the payment’s id.',
};
const NONE_YET = {
  title: 'No payments yet',
  text: 'The latest payments appear here.',
};

export function Payments() {
  const { q } = useFilters();
  const list = useList('/payments', { q });
  const empty = { icon: mdiCurrencyInr, ...(q ? NONE_FOUND : NONE_YET) };
  return (
    <Page
      title="Payments"
      actions={
        <SearchBox path="/payments" label="Mobile number or reference" />
      }
    >
      <PagedTable
        label="Payments"
        list={list}
        columns={PAYMENT_COLUMNS}
        empty={empty}
      />
    </Page>
  );
}
