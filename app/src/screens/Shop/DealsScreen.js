import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverNow, useServerNow } from '../../api/serverClock';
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
import { formatDateTime } from '../../utils/dates';
import { dealTime } from '../../utils/deals';

/** Deals that a heading would describe alike share one. */
function minuteOf({ deal: { startsAt, endsAt } }) {
  const hasStarted = new Date(startsAt) <= serverNow();
  return `${hasStarted} ${formatDateTime(hasStarted ? endsAt : startsAt)}`;
}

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
      {(index === 0 || minuteOf(item) !== minuteOf(query.data[index - 1])) && (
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
