import { CART } from '../../api/cart';
import { CHECKOUT } from '../../api/checkout';
import { ORDERS } from '../../api/orders';
import { STOREFRONT } from '../../api/storefront';
import * as Routes from '../../constants/routes.js';

export const purposes = {
  order: {
    queryKeys: [ORDERS, CART, CHECKOUT, STOREFRONT],
    replacesForm: true,
    formRoute: ({ refId }) => ({
      name: Routes.PayOrder,
      params: { orderId: refId },
    }),
    subjectRoute: ({ refId }) => ({
      name: Routes.Order,
      params: { id: refId },
    }),
    ending: {
      route: orderId => ({ name: Routes.OrderPlaced, params: { orderId } }),
    },
  },
};
