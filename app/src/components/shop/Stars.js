import { MAX_STARS } from '@potli/rules/ratings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/counts';
import { Icon } from '../Icon';
import { Text } from '../Text';

export const EACH_STAR = Array.from(
  { length: MAX_STARS },
  (_, index) => index + 1,
);

function starIcon(star, rating) {
  if (rating >= star - 0.25) {
    return 'star';
  }
  return rating >= star - 0.75 ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating, size = 16 }) {
  const { t } = useTranslation('product');
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratings.outOfFive', { rating: Number(rating.toFixed(1)) })}
      style={styles.stars}
    >
      {EACH_STAR.map(star => (
        <Icon
          key={star}
          name={starIcon(star, rating)}
          size={size}
          color="link"
        />
      ))}
    </View>
  );
}

export function RatingCount({ count }) {
  const { t } = useTranslation('product');
  return (
    count > 0 && (
      <Text variant="caption" color="quiet">
        {t('ratings.count', { count, shown: formatCount(count) })}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});
