import { useNavigation } from '@react-navigation/native';
import * as Routes from '../constants/routes.js';

/**
 * Opens a product's page on what is already known of it, and on the picture already loaded at
 * `pictureSize`. `isChosen` says that the shopper picked this very size.
 */
export function useOpenProduct(product, { pictureSize, isChosen }) {
  const navigation = useNavigation();
  return () =>
    navigation.push(Routes.Product, {
      id: product.id,
      card: { product, pictureSize },
      isChosen,
    });
}
