import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';

/** Tells a member that delivery is free, or names the lines that keep it from being. */
export function MemberPerkNote({ cart }) {
  const { t } = useTranslation('cart');
  if (!cart.isMember) {
    return null;
  }
  const color = cart.memberPerk ? 'positive' : 'caution';
  const titles = cart.lines
    .filter(line => !line.primeEligible)
    .map(line => fullTitle(line.product))
    .join('; ');
  return (
    <Row>
      <Icon name="crown-outline" size={18} color={color} />
      <Text variant="caption" color={color} style={styles.words}>
        {cart.memberPerk ? t('perk.applies') : t('perk.notFor', { titles })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
