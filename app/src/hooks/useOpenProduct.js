import { useNavigation } from '@react-navigation/native';

/** Opens a product's page on what is already known of it, and on the picture already loaded at `pictureSize`. */
export function useOpenProduct(product, pictureSize) {
  const navigation = useNavigation();
  return () =>
    navigation.push('Product', {
      id: product.id,
      card: { product, pictureSize },
    });
}
