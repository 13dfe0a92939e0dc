import { cartLine, cartTotals } from '../../../../rules/cart.js';
import { parsePincode } from '../../../../rules/index.js';
import { found, parseField } from '../../../platform/errors.js';
import {
  array,
  boolean,
  id,
  nullable,
  object,
  string,
} from '../../../platform/schemas.js';
import { productsByIds } from '../../catalogue/index.js';
import { getUser, listAddresses, typedPincode } from '../../identity/index.js';
import { deliveryOptions, isServed } from './options.js';
import { option } from './schemas.js';

async function pincodeToAskAbout(ctx, userId, query) {
  if (query.pincode) {
    return parseField(query, 'pincode', parsePincode);
  }
  const [defaultAddress] = await listAddresses(ctx, userId);
  return defaultAddress?.pincode ?? null;
}

async function estimateDelivery(ctx, userId, query) {
  const [pincode, { isMember }, [product]] = await Promise.all([
    pincodeToAskAbout(ctx, userId, query),
    getUser(ctx, userId),
    productsByIds(ctx, { userId, ids: [query.productId] }),
  ]);
  const totals = cartTotals([cartLine(found(product, 'product'), 1)], isMember);
  const served = !pincode || isServed(ctx, pincode);
  return {
    pincode,
    served,
    memberPerk: totals.memberPerk,
    options: served ? deliveryOptions(ctx, totals) : [],
  };
}

export function routes(app, ctx) {
  app.get(
    '/delivery',
    {
      schema: {
        summary:
          'When one unit of a product would reach a pincode, or the default address, and for how much',
        querystring: object({ productId: id }, { pincode: typedPincode }),
        response: {
          200: object({
            pincode: nullable(string),
            served: boolean,
            memberPerk: boolean,
            options: array(option),
          }),
        },
      },
    },
    ({ userId, query }) => estimateDelivery(ctx, userId, query),
  );
}
