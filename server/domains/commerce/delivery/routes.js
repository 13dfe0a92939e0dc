import { cartLine } from '../../../../rules/cart.js';
import { hasMemberPerk } from '../../../../rules/delivery.js';
import { parsePincode } from '../../../../rules/index.js';
import { found, parseField } from '../../../platform/errors.js';
import { boolean, id, object } from '../../../platform/schemas.js';
import { productsByIds } from '../../catalogue/index.js';
import { getUser, listAddresses, typedPincode } from '../../identity/index.js';
import { deliveryOffer } from './options.js';
import { offer } from './schemas.js';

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
  const lines = [cartLine(found(product, 'product'), 1)];
  const estimate = deliveryOffer(ctx, { lines, isMember }, pincode);
  return {
    ...estimate,
    served: !estimate.refusal,
    memberPerk: hasMemberPerk(lines, isMember),
    options: estimate.refusal ? [] : estimate.options,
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
            ...offer.properties,
            served: boolean,
            memberPerk: boolean,
          }),
        },
      },
    },
    ({ userId, query }) => estimateDelivery(ctx, userId, query),
  );
}
