import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { inOwnLanguage } from '../../utils/categories';
import { Carousel } from '../Carousel';
import { Shelf } from '../Shelf';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductGrid';

const renderCard = ({ item }) => <ProductCard product={item} width={156} />;

const Cards = memo(({ products }) => (
  <Carousel
    data={products}
    keyExtractor={product => product.groupId}
    renderItem={renderCard}
  />
));

/** One of the server's rows: `{kind, about, items}`. */
function ProductRow({
  row: { kind, about, hindiName, items },
  asGrid,
  onSeeAll,
}) {
  const { t } = useTranslation('product');
  return (
    <Shelf
      title={t(`rows.${kind}`, { about: inOwnLanguage(about, hindiName) })}
      subtitle={kind === 'becauseYouViewed' && about}
      onSeeAll={onSeeAll}
    >
      {asGrid ? <ProductGrid products={items} /> : <Cards products={items} />}
    </Shelf>
  );
}

/** Each row scrolls sideways, except that of the kind `gridRow`. */
export const ProductRows = ({ rows, gridRow, onSeeAll }) =>
  rows.map(row => (
    <ProductRow
      key={`${row.kind} ${row.about}`}
      row={row}
      asGrid={row.kind === gridRow}
      onSeeAll={onSeeAll && (() => onSeeAll(row))}
    />
  ));
