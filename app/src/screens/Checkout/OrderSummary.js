import { unitsIn } from '@potli/rules/cart.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Text } from '../../components';
import { LineRow } from '../../components/shop';
import * as Routes from '../../constants/routes.js';

/** An order that is yet to be placed has no `number`. */
export function OrderSummary({ order: { number, lines }, children }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={number ? t('numbered', { number }) : t('title')}>
        <Text color="quiet">{t('items', { count: unitsIn(lines) })}</Text>
      </SectionTitle>
      <Card paper divided>
        {lines.map(line => (
          <LineRow
            key={line.productId}
            line={line}
            onPress={() =>
              navigation.push(Routes.Product, { id: line.productId })
            }
          />
        ))}
        {children}
      </Card>
    </>
  );
}
