import { useTranslation } from 'react-i18next';
import { useProduct } from '../../api/storefront';
import { QueryState, Screen, Skeleton } from '../../components';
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
    <Screen title={t('title')}>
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
