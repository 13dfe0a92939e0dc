import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { addOrderToCart } from '../api/cartStore';
import * as Routes from '../constants/routes.js';

/** `orderAgain(order)` puts its items in the cart and opens that, naming any that could not be added. */
export function useOrderAgain() {
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({ mutationFn: addOrderToCart });
  const orderAgain = order =>
    mutate(order.id, {
      onSuccess: notAdded => navigation.navigate(Routes.Cart, { notAdded }),
    });
  return { orderAgain, isPending };
}
