import { reachedAt } from '@potli/rules/returns.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BandedCard } from '../../components';
import { LineRow } from './Lines';

const FIRST_FEW = 3;

export function RateCard({ order }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const [shownCount, setShownCount] = useState(FIRST_FEW);
  const { lines } = order;
  if (!reachedAt(order, 'delivered')) {
    return null;
  }
  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => setShownCount(lines.length),
  };
  return (
    <BandedCard
      divided
      icon="star-outline"
      title={t('rate.title')}
      action={lines.length > shownCount && seeAll}
    >
      {lines.slice(0, shownCount).map(line => (
        <LineRow
          key={line.productId}
          line={line}
          subtitle={null}
          action={{
            label: t('rate.action'),
            spokenLabel: t('rate.item', { title: line.title }),
            onPress: () =>
              navigation.navigate('Rate', { productId: line.productId }),
          }}
        />
      ))}
    </BandedCard>
  );
}
