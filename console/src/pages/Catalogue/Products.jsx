import { mdiDownload, mdiTagOutline, mdiUpload } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { Link } from 'wouter';
import { api } from '../../api/client.js';
import { useList } from '../../api/queries.js';
import { Button } from '../../components/Button.jsx';
import { SearchBox, useFilters } from '../../components/Filters.jsx';
import { Icon } from '../../components/Icon.jsx';
import { Page } from '../../components/Page.jsx';
import { Pictured } from '../../components/Picture.jsx';
import { Notice } from '../../components/States.jsx';
import {
  moneyColumn,
  PagedTable,
  RowLink,
  TwoLines,
} from '../../components/Table.jsx';
import { describeVariant, formatCount } from '../../utils/words.js';

export const productColumn = {
  title: 'Product',
  cell: product => (
    <Pictured image={product.images[0]} below={describeVariant(product)}>
      <RowLink href={`/products/${product.id}`}>{product.title}</RowLink>
    </Pictured>
  ),
};

export const stockColumn = {
  title: 'On hand',
  end: true,
  cell: ({ onHand }) =>
    onHand > 0 ? (
      formatCount(onHand)
    ) : (
      <span className="pill negative">Sold out</span>
    ),
};

const COLUMNS = [
  productColumn,
  {
    title: 'Brand',
    cell: ({ brand, category }) => (
      <TwoLines below={category}>{brand}</TwoLines>
    ),
  },
  moneyColumn('Price', 'priceP'),
  moneyColumn('MRP', 'mrpP'),
  stockColumn,
];

const NONE_FOUND = {
  title: 'No product found',
  text: 'Try other words, or the whole SKU.',
};
const NONE_YET = {
  title: 'No products yet',
  text: 'Import a CSV file to fill the shop.',
};

export function Products() {
  const { q } = useFilters();
  const list = useList('/products', { q });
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
      <SearchBox path="/products" label="Name or SKU" />
    </>
  );
  const empty = { icon: mdiTagOutline, ...(q ? NONE_FOUND : NONE_YET) };
  return (
    <Page title="Catalogue" actions={actions}>
      {saving.error && (
        <Notice tone="negative">
          The export failed. {saving.error.message}
        </Notice>
      )}
      <PagedTable
        label="Products"
        list={list}
        columns={COLUMNS}
        empty={empty}
      />
    </Page>
  );
}
