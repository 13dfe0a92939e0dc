import { mdiLightningBoltOutline, mdiShapeOutline } from '@mdi/js';
import { useRecord } from '../../api/queries.js';
import { Card } from '../../components/Card.jsx';
import { Page } from '../../components/Page.jsx';
import { Loaded } from '../../components/States.jsx';
import { moneyColumn, Table } from '../../components/Table.jsx';
import { describeVariant, formatCount } from '../../utils/words.js';
import { OFF_SALE_PILLS, productColumn, stockColumn } from './columns.jsx';
import { DEAL_COLUMNS } from './Deals.jsx';
import { DetailsCard } from './DetailsCard.jsx';
import { Withdrawing } from './Editing.jsx';
import { AttributesCard, LawCard } from './FactCards.jsx';
import { Gallery } from './Gallery.jsx';
import { NewDeal } from './NewDeal.jsx';
import { PriceCard, StockCard } from './PriceAndStock.jsx';

const VARIANT_COLUMNS = [
  productColumn,
  moneyColumn('Price', 'priceP'),
  stockColumn,
];

const Variants = ({ product: { variants, variantCount } }) =>
  variants.length > 0 && (
    <Card
      icon={mdiShapeOutline}
      title="Other variants"
      note={
        variantCount > variants.length + 1 &&
        `The nearest ${variants.length} of ${formatCount(variantCount - 1)}`
      }
    >
      <Table label="Other variants" columns={VARIANT_COLUMNS} rows={variants} />
    </Card>
  );

const Details = ({ product }) => (
  <>
    <p className="typed">{describeVariant(product)}</p>
    <div className="pair">
      <PriceCard product={product} />
      <StockCard product={product} />
      <DetailsCard product={product} />
      <AttributesCard product={product} />
    </div>
    <LawCard product={product} />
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
    <Variants product={product} />
  </>
);

export function Product({ id }) {
  const query = useRecord(`/products/${id}`);
  const { data } = query;
  return (
    <Page
      title={data?.title ?? 'Product'}
      badge={OFF_SALE_PILLS[data?.status]}
      back={{ href: '/products', label: 'the catalogue' }}
      actions={data && <Withdrawing product={data} />}
    >
      <Loaded query={query}>{product => <Details product={product} />}</Loaded>
    </Page>
  );
}
