import { unitsIn } from '@potli/rules/cart.js';
import { useTranslation } from 'react-i18next';
import { Card, SectionTitle, Text } from '../../components';
import { LineRow } from '../../components/shop';

/** An order that is yet to be placed has no `number`. */
export function OrderSummary({ order: { number, lines }, children }) {
  const { t } = useTranslation('orders');
  return (
    <>
      <SectionTitle title={number ? t('numbered', { number }) : t('title')}>
        <Text color="quiet">{t('items', { count: unitsIn(lines) })}</Text>
      </SectionTitle>
      <Card paper divided>
        {lines.map(line => (
          <LineRow key={line.productId} line={line} />
        ))}
        {children}
      </Card>
    </>
  );
}
