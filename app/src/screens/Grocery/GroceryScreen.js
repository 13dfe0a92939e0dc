import { useTranslation } from 'react-i18next';
import { useFront } from '../../api/storefront';
import { SearchButton, TabHeader, Text } from '../../components';
import { Shelf } from '../../components/Shelf';
import {
  CartButton,
  CategoryGrid,
  Storefront,
  useBasketBar,
} from '../../components/shop';
import * as Routes from '../../constants/routes.js';
import { CashbackOffer } from './CashbackOffer';

export function GroceryScreen({ navigation }) {
  const { t } = useTranslation('grocery');
  const query = useFront('grocery');
  const basketBar = useBasketBar(true);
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
      <SearchButton label={t('search')} onPress={open(Routes.Search)} />
    </TabHeader>
  );
  return (
    <Storefront
      front="grocery"
      query={query}
      leadingRow="buyAgain"
      header={header}
      footer={basketBar}
    >
      {({ categories, categoryCount }) => (
        <>
          <CashbackOffer />
          {categoryCount > 0 && (
            <Shelf
              title={t('aisles')}
              onSeeAll={
                categoryCount > categories.length && open(Routes.Categories)
              }
            >
              <CategoryGrid categories={categories} />
            </Shelf>
          )}
        </>
      )}
    </Storefront>
  );
}
