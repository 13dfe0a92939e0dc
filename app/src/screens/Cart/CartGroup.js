import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCart, useGroceryTotal } from '../../api/cartStore';
import { Card, SectionTitle } from '../../components';
import { space } from '../../constants/theme';
import { CartLine } from './CartLine';
import { TierProgress } from './TierProgress';

/** A cart with no groceries has one group, which needs no heading. */
export function CartGroup({ group }) {
  const { t } = useTranslation('cart');
  const { lines, itemCount: count } = useCart(group);
  const groceryP = useGroceryTotal();
  if (count === 0) {
    return null;
  }
  return (
    <>
      {groceryP > 0 && (
        <SectionTitle
          title={`${t(`groups.${group}`)} · ${t('items', { count })}`}
        />
      )}
      <Card divided paper style={styles.card}>
        {group === 'grocery' && <TierProgress groceryP={groceryP} />}
        {lines.map(line => (
          <CartLine key={line.productId} line={line} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md },
});
