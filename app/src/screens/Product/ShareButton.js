import { productPath } from '@potli/rules/productLink.js';
import { fullTitle } from '@potli/rules/titles.js';
import { useTranslation } from 'react-i18next';
import { serverUrl } from '../../api/client';
import { IconButton } from '../../components';
import { share } from '../../device/share';

export function ShareButton({ product }) {
  const { t } = useTranslation('product');
  const message = t('shareMessage', {
    title: fullTitle(product),
    priceP: product.priceP,
    link: serverUrl(productPath(product.id)),
  });
  return (
    <IconButton
      icon="share-variant-outline"
      variant="outlined"
      label={t('share')}
      onPress={() => share({ message })}
    />
  );
}
