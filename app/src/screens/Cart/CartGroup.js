import { formatRupees } from '@potli/rules';
import { CART_GROUPS, isShort } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCart } from '../../api/cartStore';
import { BandedCard, Card, Divided, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CartLine } from './CartLine';
import { TierProgress } from './TierProgress';

const ICONS = { shop: 'shopping-outline', grocery: 'basket-outline' };

export function CartGroup({ group }) {
  const { t } = useTranslation('cart');
  const { lines, itemCount, subtotalP } = useCart(group);
  if (itemCount === 0) {
    return null;
  }
  return (
    <BandedCard
      icon={ICONS[group]}
      title={`${t(`groups.${group}`)} · ${t('items', { count: itemCount })}`}
      note={formatRupees(subtotalP)}
      bodyStyle={styles.body}
    >
      {group === 'grocery' && (
        <TierProgress groceryP={subtotalP} style={styles.tiers} />
      )}
      <Divided>
        {lines.map(line => (
          <CartLine key={line.productId} line={line} />
        ))}
      </Divided>
    </BandedCard>
  );
}

function GroupCheckout({ group }) {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { lines, itemCount, totalP } = useCart(group);
  return (
    <ListRow
      icon={ICONS[group]}
      title={t(`checkoutOnly.${group}`)}
      subtitle={`${t('items', { count: itemCount })} · ${formatRupees(totalP)}`}
      disabled={!isOnline || lines.some(isShort)}
      onPress={() => navigation.navigate(Routes.Checkout, { group })}
    />
  );
}

/** The ways to order one group and leave the other in the cart. */
export function GroupCheckouts() {
  const { groceryP, allGrocery } = useCart();
  return (
    groceryP > 0 &&
    !allGrocery && (
      <Card divided paper>
        {CART_GROUPS.map(group => (
          <GroupCheckout key={group} group={group} />
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingVertical: 0 },
  tiers: { marginTop: space.md },
});
