import { useTranslation } from 'react-i18next';
import { Card, ListRow, Sheet } from '../../components';

const SORTS = [
  'relevance',
  'priceAsc',
  'priceDesc',
  'discount',
  'newest',
  'rating',
];

export function SortSheet({ sort = 'relevance', onChoose, onClose }) {
  const { t } = useTranslation('search');
  return (
    <Sheet visible title={t('sortBy')} onClose={onClose}>
      <Card paper divided role="radiogroup" aria-label={t('sortBy')}>
        {SORTS.map(each => (
          <ListRow
            key={each}
            control="radio"
            title={t(`sort.${each}`)}
            checked={each === sort}
            onPress={() => onChoose({ sort: each })}
          />
        ))}
      </Card>
    </Sheet>
  );
}
