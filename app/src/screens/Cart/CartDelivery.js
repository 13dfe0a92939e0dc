import { formatRupees } from '@potli/rules';
import { isShort } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCart, useCartDelivery } from '../../api/cartStore';
import { Card, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useIsOnline } from '../../hooks/useIsOnline';
import { errorMessage } from '../../i18n';
import { asSeen } from '../../utils/checkout';
import { formatDate, formatDay } from '../../utils/dates';
import { deliveryPromise } from '../../utils/delivery';

const ICONS = { shop: 'shopping-outline', grocery: 'basket-outline' };

function Arrival({ delivery: { pincode, refusal, options, groceryDay } }) {
  const { t } = useTranslation('checkout');
  if (refusal) {
    return (
      <ListRow
        icon="map-marker-off-outline"
        title={errorMessage(refusal)}
        subtitle={t('address.changeAtCheckout')}
      />
    );
  }
  const { day } = deliveryPromise(options);
  const notes = [
    pincode && t('product:delivery.to', { pincode }),
    groceryDay && groceryDay < day && t('groceries.wait'),
  ];
  return (
    <ListRow
      icon="truck-fast-outline"
      title={t('arrives', { date: formatDate(day) })}
      subtitle={notes.filter(Boolean).join('\n')}
    />
  );
}

function GroupCheckout({ group, day }) {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const cart = useCart(group);
  const facts = [
    t('items', { count: cart.itemCount }),
    formatRupees(cart.totalP),
    day && formatDay(day),
  ];
  return (
    <ListRow
      icon={ICONS[group]}
      title={t(`checkoutOnly.${group}`)}
      subtitle={facts.filter(Boolean).join(' · ')}
      disabled={cart.lines.some(isShort)}
      onPress={() =>
        navigation.navigate(Routes.Checkout, { group, seen: asSeen(cart) })
      }
    />
  );
}

/** When the cart would arrive, and the ways to order one group of it. Offline, a saved date could be untrue. */
export function CartDelivery() {
  const { groceryP, allGrocery } = useCart();
  const delivery = useCartDelivery();
  const isOnline = useIsOnline();
  const isMixed = groceryP > 0 && !allGrocery;
  if (!delivery || !isOnline) {
    return null;
  }
  return (
    <Card divided paper>
      <Arrival delivery={delivery} />
      {isMixed && <GroupCheckout group="grocery" day={delivery.groceryDay} />}
      {isMixed && <GroupCheckout group="shop" />}
    </Card>
  );
}
