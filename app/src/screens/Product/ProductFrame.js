import { brandedTitle } from '@potli/rules/titles.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import {
  Amount,
  BackButton,
  Header,
  Row,
  Screen,
  Text,
} from '../../components';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ProductPicture } from '../../components/ProductPicture';
import { CartButton, Mrp } from '../../components/shop';
import { sizes, space } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTextScale } from '../../hooks/useTextScale';
import { useGalleryShape } from './Gallery';
import { ShareButton } from './ShareButton';

function OverPicture({ product, top }) {
  return (
    <Row spread style={[styles.header, styles.buttons, { top }]}>
      {useIsFocused() && <StatusBar barStyle="dark-content" />}
      <BackButton variant="outlined" />
      <View style={styles.pair}>
        <ShareButton product={product} />
        <CartButton variant="outlined" />
      </View>
    </Row>
  );
}

function Reminder({ product }) {
  const { images, priceP, mrpP } = product;
  const hasRoomForMrp = useTextScale() <= 1;
  return (
    <View style={styles.header}>
      <Header right={<CartButton />}>
        <Row>
          <ProductPicture image={images[0]} size={40} />
          <View style={styles.fill}>
            <Text variant="label" color="white" numberOfLines={1}>
              {brandedTitle(product)}
            </Text>
            <Text numberOfLines={1}>
              <Amount amountP={priceP} color="white" />{' '}
              {hasRoomForMrp && mrpP > priceP && (
                <Mrp mrpP={mrpP} color="dim" />
              )}
            </Text>
          </View>
        </Row>
      </Header>
    </View>
  );
}

/** The gallery runs to the top of the screen. Once it has scrolled away, a header keeps the name and price in view. */
export function ProductFrame({
  product,
  gallery,
  footer,
  onRefresh,
  children,
}) {
  const [isPastGallery, setPastGallery] = useState(false);
  const { top, height } = useGalleryShape(product);
  return (
    <Screen header={null} offlineBanner={false} scroll={false} footer={footer}>
      {isPastGallery ? (
        <Reminder product={product} />
      ) : (
        <OverPicture product={product} top={top} />
      )}
      <ScrollView
        refreshControl={usePullToRefresh(onRefresh)}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPastGallery(nativeEvent.contentOffset.y > height - sizes.button)
        }
      >
        {gallery}
        <OfflineBanner />
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  buttons: { paddingHorizontal: space.md, pointerEvents: 'box-none' },
  pair: { flexDirection: 'row' },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
});
