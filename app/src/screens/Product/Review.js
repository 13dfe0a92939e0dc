import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text } from '../../components';
import { Stars } from '../../components/shop';
import { space } from '../../constants/theme';
import { formatDay, formatShortDate } from '../../utils/dates';
import { ReportReview } from './ReportReview';

export function Review({ rating, isMine }) {
  const { t } = useTranslation('product');
  const author = isMine
    ? t('ratings.you')
    : rating.author || t('ratings.buyer');
  return (
    <View style={styles.review}>
      <Row>
        <Stars rating={rating.stars} />
        <Text variant="label" numberOfLines={1} style={styles.fill}>
          {author}
        </Text>
        <Text variant="caption" color="quiet">
          {formatDay(rating.createdAt, formatShortDate)}
        </Text>
      </Row>
      {rating.text !== '' && <Text>{rating.text}</Text>}
      <Row gap="xs">
        <Icon name="check-decagram" size={14} color="positive" />
        <Text variant="caption" color="quiet" style={styles.fill}>
          {[t('ratings.verified'), ...Object.values(rating.options)].join(
            ' · ',
          )}
        </Text>
        {!isMine && <ReportReview id={rating.id} author={author} />}
      </Row>
      {rating.isHidden && (
        <Text variant="caption" color="caution">
          {t('reviews:hidden')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: space.xs, paddingVertical: space.md },
  fill: { flex: 1 },
});
