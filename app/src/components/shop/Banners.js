import { bannerSearch } from '@potli/rules/banners.js';
import { addSeconds } from '@potli/rules/time.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';
import { inOwnLanguage } from '../../utils/categories';
import { formatDate } from '../../utils/dates';
import { Carousel } from '../Carousel';
import { Icon } from '../Icon';
import { ProductPicture } from '../ProductPicture';
import { Row } from '../Row';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const NEXT_BANNER_PEEK = 8;
const PICTURE_SHARE = 0.32;

const Banner = memo(({ banner, width }) => {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const { picture, endsAt } = banner;
  const subtitle = inOwnLanguage(banner.subtitle, banner.hindiSubtitle);
  // One that ends at midnight runs until the day before.
  const lastDay = endsAt && formatDate(addSeconds(new Date(endsAt), -1));
  return (
    <Touchable
      onPress={() => navigation.navigate(Routes.Search, bannerSearch(banner))}
      style={[styles.banner, { width }]}
    >
      <View style={styles.words}>
        {lastDay && (
          <Text variant="caption" weight="medium">
            {t('until', { time: lastDay })}
          </Text>
        )}
        <Text variant="title">
          {inOwnLanguage(banner.title, banner.hindiTitle)}
        </Text>
        {subtitle !== '' && (
          <Text variant="caption" weight="medium">
            {subtitle}
          </Text>
        )}
        <Row gap="xs" style={styles.action}>
          <Text variant="strong" color="brass">
            {t('shopNow')}
          </Text>
          <Icon name="chevron-right" size={18} color="brass" />
        </Row>
      </View>
      {picture && (
        <View style={styles.arch}>
          <ProductPicture
            image={picture}
            size={Math.round(width * PICTURE_SHARE)}
            ground="clear"
          />
        </View>
      )}
    </Touchable>
  );
});

export const Banners = memo(({ banners }) => {
  const peek = banners.length > 1 ? NEXT_BANNER_PEEK : 0;
  const width = useWindowDimensions().width - 2 * space.gutter - peek;
  return (
    <Carousel
      data={banners}
      gap="sm"
      initialNumToRender={1}
      renderItem={({ item }) => <Banner banner={item} width={width} />}
      snapToInterval={width + space.sm}
      decelerationRate="fast"
    />
  );
});

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.product,
    backgroundColor: colors.brass,
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: space.lg },
  action: {
    alignSelf: 'flex-start',
    minHeight: 32,
    marginTop: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radii.field,
    backgroundColor: colors.navy,
  },
  arch: {
    justifyContent: 'center',
    marginTop: space.md,
    paddingTop: space.lg,
    borderWidth: 6,
    borderBottomWidth: 0,
    borderColor: colors.paleBrass,
    borderTopLeftRadius: radii.round,
    borderTopRightRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
  },
});
