import { mdiDownload, mdiPlus, mdiTagOutline, mdiUpload } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Link } from 'wouter';
import { api } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { Button } from '../../components/Button.jsx';
import { SearchBox, Tabs, useFilters } from '../../components/Filters.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Page } from '../../components/Page.jsx';
import { selectionColumn } from '../../components/Selection.jsx';
import { Notice } from '../../components/States.jsx';
import { moneyColumn, PagedTable, TwoLines } from '../../components/Table.jsx';
import { describePlace, formatGstRate } from '../../utils/productWords.js';
import { productColumn, stockColumn } from './columns.jsx';
import { EditMany } from './EditMany.jsx';
import { UnratedProducts } from './UnratedProducts.jsx';

const TABS = [
  { title: 'All' },
  { title: 'Withdrawn', status: 'withdrawn' },
  { title: 'No category', status: 'noCategory' },
  { title: 'No HSN', status: 'noHsn' },
  { title: 'No GST rate', status: 'noGstRate' },
];

const COLUMNS = [
  productColumn,
  {
    title: 'Brand',
    cell: product => (
      <TwoLines below={describePlace(product)}>{product.brand}</TwoLines>
    ),
  },
  {
    title: 'GST',
    end: true,
    cell: ({ hsn, gstRateBp }) => (
      <TwoLines below={hsn}>{formatGstRate(gstRateBp) || '–'}</TwoLines>
    ),
  },
  moneyColumn('Price', 'priceP'),
  moneyColumn('MRP', 'mrpP'),
  stockColumn,
];

function emptyFor({ q }, isNarrowed) {
  if (q) {
    return {
      title: 'No product found',
      text: 'Try other words, or the start of its SKU.',
    };
  }
  return isNarrowed
    ? {
        title: 'Nothing in this list',
        text: 'Choose All to see every product.',
      }
    : {
        title: 'No products yet',
        text: 'Import a file, or add a product, to fill the shop.',
      };
}

function ProductList({ filters }) {
  const list = useList('/products', filters);
  const [selectedIds, select] = useState([]);
  const isNarrowed = filters.show || filters.category;
  return (
    <>
      {list.data?.length > 0 && (
        <EditMany
          selectedIds={selectedIds}
          onSelect={select}
          matching={isNarrowed && filters}
        />
      )}
      <PagedTable
        label="Products"
        list={list}
        columns={[
          selectionColumn(selectedIds, select, ({ sku }) => sku),
          ...COLUMNS,
        ]}
        empty={{ icon: mdiTagOutline, ...emptyFor(filters, isNarrowed) }}
      />
    </>
  );
}

export function Products() {
  const { q, status, category, subcategory } = useFilters();
  const filters = { q, show: status, category, subcategory };
  const saving = useMutation({
    mutationFn: () => api.download('/catalogue/export', 'catalogue.csv'),
  });
  const actions = (
    <>
      <Button
        icon={mdiDownload}
        busy={saving.isPending}
        onClick={() => saving.mutate()}
      >
        Export
      </Button>
      <Link className="button" href="/products/import">
        <Icon path={mdiUpload} /> Import
      </Link>
      <Link className="button primary" href="/products/new">
        <Icon path={mdiPlus} /> Add a product
      </Link>
    </>
  );
  return (
    <Page
      title={category ? describePlace(filters) : 'Catalogue'}
      back={category && { href: '/categories', label: 'the categories' }}
      actions={actions}
    >
      <UnratedProducts />
      {saving.error && (
        <Notice tone="negative">
          The export failed. {saving.error.message}
        </Notice>
      )}
      <div className="row">
        <Tabs path="/products" tabs={TABS} current={category ? null : status} />
        <div className="row end">
          <SearchBox
            path="/products"
            label="Name, or the start of a SKU"
            kept={{ status, category, subcategory }}
          />
        </div>
      </div>
      <ProductList key={JSON.stringify(filters)} filters={filters} />
    </Page>
  );
}
