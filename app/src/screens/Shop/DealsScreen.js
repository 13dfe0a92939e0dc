import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerNow } from '../../api/serverClock';
import { useDeals } from '../../api/storefront';
import {
  PagedList,
  Screen,
  SectionTitle,
  SkeletonRows,
} from '../../components';
import { CartButton, DealCard, DealCountdown } from '../../components/shop';
import { space } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { dealTime } from '../../utils/deals';

const hoursOf = product => `${product?.deal.startsAt} ${product?.deal.endsAt}`;

function Heading({ deal }) {
  const { t } = useTranslation('shop');
  const now = useServerNow();
  const hasStarted = new Date(deal.startsAt) <= now;
  return (
    <SectionTitle
      title={
        hasStarted
          ? t('until', { time: dealTime(deal.endsAt, now) })
          : t('startsAt', { time: dealTime(deal.startsAt, now) })
      }
    >
      <DealCountdown deal={deal} />
    </SectionTitle>
  );
}

export function DealsScreen({ navigation }) {
  const { t } = useTranslation('shop');
  const query = useDeals();
  useRefetchOnFocus(query);
  const renderDeal = ({ item, index }) => (
    <View style={styles.deal}>
      {hoursOf(item) !== hoursOf(query.data[index - 1]) && (
        <Heading deal={item.deal} />
      )}
      <DealCard product={item} />
    </View>
  );
  return (
    <Screen title={t('deals')} right={<CartButton />} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderDeal}
        skeleton={<SkeletonRows height={156} />}
        empty={{
          icon: 'flash-outline',
          title: t('noDeals.title'),
          message: t('noDeals.message'),
          action: { label: t('keepShopping'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  deal: { gap: space.md },
});
