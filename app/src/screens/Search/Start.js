import { useTranslation } from 'react-i18next';
import { useFront } from '../../api/storefront';
import { Card, EmptyState, SectionTitle } from '../../components';
import { Shelf } from '../../components/Shelf';
import { CategoryGrid } from '../../components/shop';
import {
  forgetSearch,
  forgetSearches,
  useRecentSearches,
} from '../../stores/recentSearches';
import { SuggestionRow } from './SuggestionRow';

function Recent({ grocery, onSearch }) {
  const { t } = useTranslation('search');
  const queries = useRecentSearches();
  if (queries.length === 0) {
    return (
      <EmptyState
        compact
        icon="magnify"
        title={t('start.title')}
        message={grocery ? t('start.grocery') : t('start.all')}
      />
    );
  }
  return (
    <>
      <SectionTitle
        title={t('recent.title')}
        action={{ label: t('recent.clear'), onPress: forgetSearches }}
      />
      <Card paper divided>
        {queries.map(q => (
          <SuggestionRow
            key={q}
            icon="history"
            text={q}
            onPress={() => onSearch(q)}
            button={{
              icon: 'close',
              label: t('recent.remove', { q }),
              onPress: () => forgetSearch(q),
            }}
          />
        ))}
      </Card>
    </>
  );
}

/** What an empty search box offers. */
export function Start({ grocery, onSearch }) {
  const { t } = useTranslation('search');
  const front = useFront(grocery ? 'grocery' : 'home', {
    refetchOnMount: false,
  });
  const categories = front.data?.categories ?? [];
  return (
    <>
      <Recent grocery={grocery} onSearch={onSearch} />
      {categories.length > 0 && (
        <Shelf title={t('start.categories')}>
          <CategoryGrid categories={categories} />
        </Shelf>
      )}
    </>
  );
}
