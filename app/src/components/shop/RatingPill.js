import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { i18n } from '../../i18n';
import { formatCount } from '../../utils/counts';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Lies on a product's picture. It is a single Text, which a phone draws as one view. */
export function RatingPill({ product: { rating, ratingCount }, style }) {
  const stars = rating.toFixed(1);
  return (
    rating > 0 && (
      <Text
        role="img"
        aria-label={i18n.t('product:ratings.outOfFive', { rating: stars })}
        variant="caption"
        weight="medium"
        style={[styles.pill, style]}
      >
        {stars} <Icon name="star" size={13} color="link" />
        {ratingCount > 0 && ` (${formatCount(ratingCount)})`}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
});
