import { CART_GROUPS } from '@potli/rules/cart.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCartQuery, useIsCartEmpty } from '../../api/cartStore';
import { QueryState, Screen, SkeletonRows } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { goToTab } from '../../utils/navigation';
import { CartAction } from './CartAction';
import { CartDelivery } from './CartDelivery';
import { CartGroup } from './CartGroup';
import { CartSummary } from './CartSummary';
import { NotAdded } from './NotAdded';

// Each part watches the cart for itself, so that a change draws only what it touches.
const Contents = memo(() => (
  <>
    {CART_GROUPS.map(group => (
      <CartGroup key={group} group={group} />
    ))}
    <CartSummary />
    <CartDelivery />
  </>
));

export function CartScreen({ route }) {
  const { t } = useTranslation('cart');
  const query = useCartQuery();
  useRefetchOnFocus(query);
  const isEmpty = useIsCartEmpty();

  return (
    <Screen
      title={t('title')}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={!isEmpty && <CartAction />}
    >
      <NotAdded lines={route.params?.notAdded} />
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} height={132} />}
        isEmpty={() => isEmpty}
        empty={{
          icon: 'cart-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: {
            label: t('empty.action'),
            onPress: () => goToTab(Routes.Shop),
          },
        }}
      >
        {() => <Contents />}
      </QueryState>
    </Screen>
  );
}
