import {
  findProductsForStaff,
  listDealsForStaff,
  MAX_STOCK,
  newDealSchema,
  productForStaff,
} from '../../../domains/catalogue/index.js';
import { createProductFinder } from '../../../domains/discovery/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  clientRequestId,
  idParams,
  integer,
  object,
  paise,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { lookUpQuery } from '../lookUp.js';
import {
  changePrice,
  changeStock,
  createDeal,
  endDeal,
  removePicture,
} from './actions.js';
import { productDetail, staffDeal, staffProduct } from './schemas.js';

const { productId, ...dealFields } = newDealSchema.properties;

const CHANGES = {
  '/staff/products/:id/price': {
    summary: 'Set a product’s price and MRP',
    body: object({ priceP: paise, mrpP: paise }),
    act: changePrice,
  },
  '/staff/products/:id/stock': {
    summary: 'Add units to a product’s stock, or take some away',
    body: object({ change: integer(-MAX_STOCK, MAX_STOCK), clientRequestId }),
    act: changeStock,
  },
  '/staff/products/:id/pictures/remove': {
    summary: 'Take a picture out of a product’s gallery',
    body: object({ image: text(4000) }),
    act: removePicture,
  },
  '/staff/products/:id/deals': {
    summary: 'Set up a deal',
    body: object(dealFields),
    act: createDeal,
  },
  '/staff/deals/:id/end': {
    summary: 'End a deal now',
    body: object({}),
    act: endDeal,
  },
};

export function catalogueRoutes(app, ctx) {
  const search = createProductFinder(ctx);

  app.get(
    '/staff/products',
    forAdmins('Products by SKU or words, or the latest', {
      querystring: lookUpQuery,
      reply: pageSchema(staffProduct),
    }),
    ({ query }) => findProductsForStaff(ctx, search, query),
  );

  app.get(
    '/staff/products/:id',
    forAdmins('A product with its variants and deals', {
      params: idParams,
      reply: productDetail,
    }),
    ({ params }) => productForStaff(ctx, params.id),
  );

  app.get(
    '/staff/deals',
    forAdmins('Deals that have not ended, newest first', {
      querystring: pageQuery(),
      reply: pageSchema(staffDeal),
    }),
    ({ query }) => listDealsForStaff(ctx, query),
  );

  for (const [path, { summary, body, act }] of Object.entries(CHANGES)) {
    app.post(
      path,
      forAdmins(summary, { params: idParams, body, reply: productDetail }),
      request => act(ctx, request.staff, request.params.id, request.body),
    );
  }
}
