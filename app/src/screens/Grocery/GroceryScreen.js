import { useTranslation } from 'react-i18next';
import { useFront } from '../../api/storefront';
import { SearchButton, TabHeader, Text } from '../../components';
import { BasketBar } from '../../components/BasketBar';
import { CartButton } from '../../components/CartButton';
import { CategoryGrid } from '../../components/CategoryTiles';
import { Shelf } from '../../components/ProductRows';
import { Storefront } from '../../components/Storefront';
import { useCart } from '../../stores/cart';
import { CashbackOffer } from './CashbackOffer';

export function GroceryScreen({ navigation }) {
  const { t } = useTranslation('grocery');
  const query = useFront('grocery');
  const basket = useCart('grocery');
  const open = screen => () => navigation.navigate(screen, { grocery: true });
  const header = (
    <TabHeader
      left={
        <>
          <Text role="heading" variant="heading" color="white">
            {t('title')}
          </Text>
          <Text variant="caption" color="dim" numberOfLines={1}>
            {t('promise')}
          </Text>
        </>
      }
      right={<CartButton />}
    >
      <SearchButton label={t('search')} onPress={open('Search')} />
    </TabHeader>
  );
  return (
    <Storefront
      front="grocery"
      query={query}
      leadingRow="buyAgain"
      header={header}
      footer={basket.itemCount > 0 && <BasketBar basket={basket} />}
    >
      {({ categories, categoryCount }) => (
        <>
          <CashbackOffer />
          {categoryCount > 0 && (
            <Shelf
              title={t('aisles')}
              onSeeAll={categoryCount > categories.length && open('Categories')}
            >
              <CategoryGrid categories={categories} />
            </Shelf>
          )}
        </>
      )}
    </Storefront>
  );
}
