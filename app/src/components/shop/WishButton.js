import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { setWished, useIsWished } from '../../api/wishlist';
import { haptics } from '../../device/haptics';
import { Disc } from '../Disc';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const Heart = memo(({ isWished }) => (
  <Disc size={36} color="canvas">
    <Icon
      name={isWished ? 'heart' : 'heart-outline'}
      size={20}
      color={isWished ? 'negative' : 'navy'}
    />
  </Disc>
));

export function WishButton({ product, style }) {
  const { t } = useTranslation('shop');
  const isWished = useIsWished(product.groupId);
  return (
    <Touchable
      role="checkbox"
      label={t('wishlist.save', { title: product.title })}
      checked={isWished}
      onPress={() => {
        haptics.tap();
        setWished(product, !isWished);
      }}
      style={[styles.target, style]}
    >
      <Heart isWished={isWished} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
