import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divided,
  LinkButton,
  ListRow,
  QueryState,
  Row,
  SectionTitle,
  Text,
} from '../../components';
import { RatingCount, Stars } from '../../components/shop';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { showError } from '../../utils/alerts';
import { Review } from './Review';

const SHOWN_AT_FIRST = 3;

function Average({ product: { rating, ratingCount } }) {
  const { t } = useTranslation('product');
  if (rating === 0) {
    return <ListRow icon="star-outline" title={t('ratings.none')} />;
  }
  return (
    <Row gap="md" style={styles.part}>
      <Text variant="hero">{rating.toFixed(1)}</Text>
      <View>
        <Stars rating={rating} size={20} />
        <RatingCount count={ratingCount} />
      </View>
    </Row>
  );
}

function Reviews({ productId, query }) {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const [isOpened, setOpened] = useState(false);
  const { items, mine, canRate } = query.data;
  const others = items.filter(rating => rating.id !== mine?.id);
  const shown = isOpened ? others : others.slice(0, SHOWN_AT_FIRST);
  const showMore = () =>
    isOpened
      ? query.fetchNextPage({ throwOnError: true }).catch(showError)
      : setOpened(true);
  return (
    <Divided>
      {canRate && (
        <ListRow
          icon="star-plus-outline"
          title={t('rate.title')}
          onPress={() => navigation.navigate(Routes.Rate, { productId })}
        />
      )}
      {mine && <Review isMine rating={mine} />}
      {shown.map(rating => (
        <Review key={rating.id} rating={rating} />
      ))}
      {(shown.length < others.length || query.hasNextPage) && (
        <LinkButton
          label={t('ratings.more')}
          disabled={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
      {!canRate && !mine && (
        <Text variant="caption" color="quiet" style={styles.part}>
          {t('ratings.buyersOnly')}
        </Text>
      )}
    </Divided>
  );
}

/** All variants share their ratings, so `productId` may stay the same while `product` changes. */
export function Ratings({ productId, product, query }) {
  const { t } = useTranslation('product');
  return (
    <>
      <SectionTitle title={t('ratings.title')} />
      <Card paper divided>
        <Average product={product} />
        <QueryState query={query} compact>
          {() => <Reviews productId={productId} query={query} />}
        </QueryState>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  part: { paddingVertical: space.md },
});
