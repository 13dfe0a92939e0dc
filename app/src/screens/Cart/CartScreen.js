import { CART_GROUPS, isShort } from '@potli/rules/cart.js';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Notice,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { goToTab } from '../../navigation/actions';
import { setCartQty, useCart, useCartQuery } from '../../stores/cart';
import { CartGroup, GroupCheckout } from './CartGroup';
import { CartSummary } from './CartSummary';

function CartAction({ cart, onCheckout }) {
  const { t } = useTranslation('cart');
  const short = cart.lines.filter(isShort);
  if (short.length === 0) {
    return (
      <Button
        needsNetwork
        label={t('checkout')}
        amountP={cart.totalP}
        onPress={onCheckout}
      />
    );
  }
  const keepWhatIsLeft = () =>
    short.forEach(({ product }) => setCartQty(product, product.stock));
  return (
    <>
      <Notice title={t('short.title')} message={t('short.message')} />
      <Button needsNetwork label={t('short.action')} onPress={keepWhatIsLeft} />
    </>
  );
}

export function CartScreen({ navigation }) {
  const { t } = useTranslation('cart');
  const query = useCartQuery();
  useRefetchOnFocus(query);
  const cart = useCart();
  const isEmpty = cart.lines.length === 0;
  const checkOut = group => navigation.navigate('Checkout', { group });

  return (
    <Screen
      title={t('title')}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={!isEmpty && <CartAction cart={cart} onCheckout={checkOut} />}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} height={132} />}
        isEmpty={() => isEmpty}
        empty={{
          icon: 'cart-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: () => goToTab('Shop') },
        }}
      >
        {() => (
          <>
            {CART_GROUPS.map(group => (
              <CartGroup key={group} group={group} />
            ))}
            <CartSummary cart={cart} />
            {cart.groceryP > 0 && !cart.allGrocery && (
              <Card divided paper>
                {CART_GROUPS.map(group => (
                  <GroupCheckout
                    key={group}
                    group={group}
                    onPress={() => checkOut(group)}
                  />
                ))}
              </Card>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
