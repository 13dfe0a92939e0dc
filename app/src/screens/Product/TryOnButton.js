import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import * as Routes from '../../constants/routes.js';
import { canTryOn } from '../../device/tryOn';

export function TryOnButton({ product }) {
  const { t } = useTranslation('tryOn');
  const navigation = useNavigation();
  if (!canTryOn(product)) {
    return null;
  }
  return (
    <Button
      compact
      needsNetwork
      variant="secondary"
      icon="face-recognition"
      label={t('title')}
      onPress={() =>
        navigation.navigate(Routes.TryOn, { productId: product.id })
      }
    />
  );
}
