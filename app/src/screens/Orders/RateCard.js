import { reachedAt } from '@potli/rules/returns.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatings } from '../../api/ratings';
import { BandedCard } from '../../components';
import { LineRow, Stars } from '../../components/shop';
import * as Routes from '../../constants/routes.js';

const FIRST_FEW = 3;

function RateRow({ line }) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  const { productId, title } = line;
  const mine = useRatings(productId).data?.mine;
  const rate = {
    label: t('rate.action'),
    spokenLabel: t('rate.item', { title }),
    onPress: () => navigation.navigate(Routes.Rate, { productId }),
  };
  return (
    <LineRow
      line={line}
      subtitle={null}
      right={mine && <Stars rating={mine.stars} />}
      action={!mine && rate}
    />
  );
}

export function RateCard({ order }) {
  const { t } = useTranslation('orders');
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
        <RateRow key={line.productId} line={line} />
      ))}
    </BandedCard>
  );
}
