import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { inOwnLanguage } from '../../utils/categories';
import { Carousel } from '../Carousel';
import { Shelf } from '../Shelf';
import { ProductCard } from './ProductCard';
import { ProductGrid } from './ProductList';

const renderCard = ({ item }) => <ProductCard product={item} width={156} />;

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
      {asGrid ? (
        <ProductGrid products={items} />
      ) : (
        <Carousel
          data={items}
          keyExtractor={item => item.groupId}
          renderItem={renderCard}
        />
      )}
    </Shelf>
  );
}

/** Each row scrolls sideways, except that of the kind `gridRow`. */
export function ProductRows({ rows, gridRow, onSeeAll }) {
  // The rows below the first are out of sight, so the first paint does not wait for them.
  const shownCount = useDeferredValue(Infinity, 1);
  return rows
    .slice(0, shownCount)
    .map(row => (
      <ProductRow
        key={`${row.kind} ${row.about}`}
        row={row}
        asGrid={row.kind === gridRow}
        onSeeAll={onSeeAll && (() => onSeeAll(row))}
      />
    ));
}
