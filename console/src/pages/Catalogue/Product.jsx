import { mdiLightningBoltOutline, mdiShapeOutline } from '@mdi/js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { moneyColumn, Table } from '../../components/Table.jsx';
import { describeVariant, joinFacts } from '../../utils/words.js';
import { DEAL_COLUMNS } from './Deals.jsx';
import { Gallery } from './Gallery.jsx';
import { NewDeal } from './NewDeal.jsx';
import { PriceCard, StockCard } from './PriceAndStock.jsx';
import { productColumn, stockColumn } from './Products.jsx';

const VARIANT_COLUMNS = [
  productColumn,
  moneyColumn('Price', 'priceP'),
  stockColumn,
];

const Details = ({ product }) => (
  <>
    <p className="typed">
      {joinFacts(
        product.brand,
        product.category,
        product.subcategory,
        describeVariant(product),
      )}
    </p>
    <div className="pair">
      <PriceCard product={product} />
      <StockCard product={product} />
    </div>
    <Gallery product={product} />
    <Card icon={mdiLightningBoltOutline} title="Deals">
      {product.deals.length > 0 ? (
        <Table label="Deals" columns={DEAL_COLUMNS} rows={product.deals} />
      ) : (
        <p>No deal is running or planned.</p>
      )}
      <div className="row">
        <NewDeal product={product} />
      </div>
    </Card>
    {product.variants.length > 0 && (
      <Card icon={mdiShapeOutline} title="Other variants">
        <Table
          label="Other variants"
          columns={VARIANT_COLUMNS}
          rows={product.variants}
        />
      </Card>
    )}
  </>
);

export function Product({ id }) {
  const query = useRecord(`/products/${id}`);
  return (
    <Page
      title={query.data?.title ?? 'Product'}
      back={{ href: '/products', label: 'the catalogue' }}
    >
      <Loaded query={query}>{product => <Details product={product} />}</Loaded>
    </Page>
  );
}
