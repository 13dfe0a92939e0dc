import { mdiCheckAll, mdiPackageVariantClosed } from '@mdi/js';
import { formatRupees } from '@potli/rules';
import { formatAddress } from '@potli/rules/address.js';
import { unitsIn } from '@potli/rules/cart.js';
import { brandedTitle } from '@potli/rules/titles.js';
import { useState } from 'react';
import { useList, useRecord } from '../../api/queries.js';
import { SearchBox, Tabs, useFilters } from '../../components/Filters.jsx';
import { Page } from '../../components/Page.jsx';
import { selectionColumn } from '../../components/Selection.jsx';
import { PagedTable, RowLink, TwoLines } from '../../components/Table.jsx';
import { formatDay } from '../../utils/time.js';
import { joinFacts } from '../../utils/words.js';
import { Batch } from './Batch.jsx';
import { BatchReport, showReport } from './BatchReport.jsx';
import { CourierFile } from './CourierFile.jsx';
import { LatePill, OrderPill, speedOf } from './parts.jsx';
import { hasNextStep, NextStep } from './Steps.jsx';

const TABS = {
  placed: 'To pack',
  packed: 'To ship',
  shipped: 'Shipped',
  outForDelivery: 'Out for delivery',
  returnRequested: 'Returns',
  all: 'All',
};

const COLUMNS = [
  {
    title: 'Order',
    cell: ({ id, number, totalP, payMethod }) => (
      <TwoLines
        below={joinFacts(formatRupees(totalP), payMethod === 'cod' && 'Cash')}
      >
        <RowLink href={`/orders/${id}`}>{number}</RowLink>
      </TwoLines>
    ),
  },
  {
    title: 'Items',
    cell: ({ lines: [first, ...others] }) => (
      <TwoLines below={others.length > 0 && `and ${unitsIn(others)} more`}>
        <span className="clamped typed">
          {first.qty} × {brandedTitle(first)}
        </span>
      </TwoLines>
    ),
  },
  {
    title: 'Deliver to',
    cell: ({ address }) => (
      <TwoLines below={formatAddress(address)}>{address.name}</TwoLines>
    ),
  },
  {
    title: 'Due',
    cell: order => (
      <TwoLines below={speedOf(order)}>
        {formatDay(order.deliveryDay)} <LatePill order={order} />
      </TwoLines>
    ),
  },
];

const statusOf = order => <OrderPill order={order} />;

const QUEUE = {
  columns: [
    ...COLUMNS,
    {
      title: 'Next',
      end: true,
      cell: order =>
        hasNextStep(order.status) ? (
          <NextStep order={order} />
        ) : (
          statusOf(order)
        ),
    },
  ],
  empty: {
    icon: mdiCheckAll,
    title: 'Nothing is waiting here',
    text: 'Orders appear here by themselves, soonest due first.',
  },
};

const FOUND = {
  columns: [...COLUMNS, { title: 'Status', end: true, cell: statusOf }],
  empty: {
    icon: mdiPackageVariantClosed,
    title: 'No order found',
    text: 'Enter an order number such as PT-100001, or the shopper’s whole mobile number.',
  },
};

function Queue({ status, count }) {
  const list = useList('/orders/queue', { status });
  const [selectedIds, select] = useState([]);
  const canAdvance = hasNextStep(status);
  function onReport(report) {
    select([]);
    showReport(report);
  }
  return (
    <>
      {canAdvance && count > 0 && (
        <Batch
          status={status}
          count={count}
          selectedIds={selectedIds}
          onSelect={select}
          onReport={onReport}
        />
      )}
      <PagedTable
        label="Orders"
        list={list}
        empty={QUEUE.empty}
        columns={
          canAdvance
            ? [
                selectionColumn(selectedIds, select, ({ number }) => number),
                ...QUEUE.columns,
              ]
            : QUEUE.columns
        }
      />
    </>
  );
}

const Found = ({ q }) => (
  <PagedTable label="Orders" list={useList('/orders', { q })} {...FOUND} />
);

export function Orders() {
  const { q, status = q ? 'all' : 'placed' } = useFilters();
  const { data: counts } = useRecord('/counts');
  const tabs = Object.entries(TABS).map(([key, title]) => ({
    title,
    status: key,
    count: counts?.[key],
  }));
  return (
    <Page
      title="Orders"
      actions={
        <>
          <CourierFile onReport={showReport} />
          <SearchBox path="/orders" label="Order or mobile number" />
        </>
      }
    >
      <Tabs path="/orders" tabs={tabs} current={status} />
      <BatchReport />
      {status === 'all' ? (
        <Found q={q} />
      ) : (
        <Queue key={status} status={status} count={counts?.[status]} />
      )}
    </Page>
  );
}
