import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeature } from '../../api/features';
import { TabHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { SearchButton } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CartButton } from '../../components/shop/CartButton';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';

function DeliverTo({ address }) {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate(address ? Routes.Addresses : Routes.AddressForm)
      }
      style={styles.deliverTo}
    >
      <Text variant="caption" color="dim" numberOfLines={1}>
        {address
          ? t('deliverTo', {
              name: address.name.split(' ')[0],
              label: address.label,
            })
          : t('welcome')}
      </Text>
      <Row gap="xs">
        <Text
          variant="label"
          color="white"
          numberOfLines={1}
          style={styles.place}
        >
          {address ? `${address.city}, ${address.pincode}` : t('addAddress')}
        </Text>
        <Icon name="chevron-down" size={18} color="brass" />
      </Row>
    </Touchable>
  );
}

/** `address` is null for a shopper who has none, and undefined until that is known. */
export const HomeHeader = memo(({ address }) => {
  const { t } = useTranslation('shop');
  const navigation = useNavigation();
  const hasUpi = useFeature('transfers');
  return (
    <TabHeader
      left={
        <Row>
          <Logo size={36} />
          {address !== undefined && <DeliverTo address={address} />}
        </Row>
      }
      right={
        <>
          <IconButton
            icon="heart-outline"
            label={t('wishlist.title')}
            onPress={() => navigation.navigate(Routes.Wishlist)}
          />
          <CartButton />
        </>
      }
    >
      <Row>
        <View style={styles.search}>
          <SearchButton
            label={t('search')}
            onPress={() => navigation.navigate(Routes.Search)}
          />
        </View>
        <Touchable
          label={hasUpi ? t('scan.spoken') : t('scan:onlyBarcodes.title')}
          onPress={() =>
            navigation.navigate(Routes.Scan, { findsProducts: true })
          }
          style={styles.scan}
        >
          <Icon name="qrcode-scan" size={20} />
          <Text variant="strong">{t('scan.button')}</Text>
        </Touchable>
      </Row>
    </TabHeader>
  );
});

const styles = StyleSheet.create({
  deliverTo: { flex: 1, justifyContent: 'center' },
  search: { flex: 1 },
  scan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.card,
    backgroundColor: colors.brass,
  },
  place: { flexShrink: 1 },
});
