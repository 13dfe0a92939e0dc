import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCart } from '../../api/cartStore';
import * as Routes from '../../constants/routes.js';
import { IconButton } from '../IconButton';

export const CartButton = memo(({ variant }) => {
  const { t } = useTranslation('cart');
  const navigation = useNavigation();
  const { itemCount } = useCart();
  return (
    <IconButton
      icon="cart-outline"
      variant={variant}
      label={t('open', { count: itemCount })}
      badge={itemCount}
      onPress={() => navigation.navigate(Routes.Cart)}
    />
  );
});
