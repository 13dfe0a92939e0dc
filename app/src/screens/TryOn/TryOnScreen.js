import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProduct } from '../../api/storefront';
import { QueryState, Screen, Skeleton } from '../../components';
import { space } from '../../constants/theme';
import { canTryOn } from '../../device/tryOn';
import { Mirror } from './Mirror';

export function TryOnScreen({ navigation, route }) {
  const { t } = useTranslation('tryOn');
  const query = useProduct(route.params.productId);
  const unavailable = {
    icon: 'sunglasses',
    title: t('unavailable.title'),
    message: t('unavailable.message'),
    action: { label: t('unavailable.action'), onPress: navigation.goBack },
  };
  return (
    <Screen title={t('title')} contentStyle={styles.content}>
      <QueryState
        query={query}
        skeleton={<Skeleton height={480} radius="product" />}
        empty={unavailable}
        isEmpty={product => !canTryOn(product)}
      >
        {product => <Mirror product={product} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
});
