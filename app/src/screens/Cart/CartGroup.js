import { formatRupees } from '@potli/rules';
import { isShort } from '@potli/rules/cart.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Divided, LinkButton } from '../../components';
import { TierProgress } from '../../components/TierProgress';
import { space } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCart } from '../../stores/cart';
import { CartLine } from './CartLine';

const ICONS = { shop: 'shopping-outline', grocery: 'basket-outline' };

export function CartGroup({ group, cartItemCount, onCheckout }) {
  const { t } = useTranslation('cart');
  const isOnline = useIsOnline();
  const { lines, itemCount, subtotalP } = useCart(group);
  if (itemCount === 0) {
    return null;
  }
  return (
    <BandedCard
      divided
      icon={ICONS[group]}
      title={`${t(`groups.${group}`)} · ${t('items', { count: itemCount })}`}
      note={formatRupees(subtotalP)}
    >
      <View>
        {group === 'grocery' && (
          <TierProgress groceryP={subtotalP} style={styles.tiers} />
        )}
        <Divided>
          {lines.map(line => (
            <CartLine key={line.productId} line={line} />
          ))}
        </Divided>
      </View>
      {itemCount < cartItemCount && (
        <LinkButton
          label={t(`checkoutOnly.${group}`)}
          disabled={!isOnline || lines.some(isShort)}
          onPress={() => onCheckout(group)}
          style={styles.alone}
        />
      )}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  tiers: { marginTop: space.md },
  alone: { marginVertical: -space.xs },
});
