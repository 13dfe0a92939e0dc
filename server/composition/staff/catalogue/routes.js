import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import {
  editableFields,
  findProductsForStaff,
  listDealsForStaff,
  MAX_STOCK,
  newDealSchema,
  productForStaff,
} from '../../../domains/catalogue/index.js';
import { createProductFinder } from '../../../domains/discovery/index.js';
import { pageQuery, pageSchema } from '../../../platform/paging.js';
import {
  boolean,
  clientRequestId,
  count,
  idParams,
  integer,
  object,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import * as actions from './actions.js';
import { categoryRoutes } from './categories.js';
import {
  editOfMany,
  newProduct,
  productDetail,
  productFilters,
  staffDeal,
  staffProduct,
  version,
} from './schemas.js';

const { productId, ...dealFields } = newDealSchema.properties;
const { priceP, mrpP, ...detailsToEdit } = editableFields;
const image = text(4000);

const CHANGES = {
  '/staff/products/:id/edit': {
    summary: 'Change a product’s details, or withdraw it',
    body: object({ version }, { ...detailsToEdit, allVariants: boolean }),
    act: actions.editProduct,
  },
  '/staff/products/:id/price': {
    summary: 'Set a product’s price and MRP',
    body: object({ priceP, mrpP }, { version }),
    act: actions.changePrice,
  },
  '/staff/products/:id/stock': {
    summary: 'Add units to a product’s stock, or take some away',
    body: object(
      { change: integer(-MAX_STOCK, MAX_STOCK), clientRequestId },
      { version },
    ),
    act: actions.changeStock,
  },
  '/staff/products/:id/pictures/move': {
    summary: 'Put a picture at another place in the gallery, from 1',
    body: object({ image, position: integer(1, 2 * PRODUCT_LIMITS.pictures) }),
    act: actions.movePicture,
  },
  '/staff/products/:id/pictures/remove': {
    summary: 'Take a picture out of a product’s gallery',
    body: object({ image }),
    act: actions.removePicture,
  },
  '/staff/products/:id/deals': {
    summary: 'Set up a deal',
    body: object(dealFields),
    act: actions.createDeal,
  },
  '/staff/deals/:id/end': {
    summary: 'End a deal now',
    body: object({}),
    act: actions.endDeal,
  },
};

export function catalogueRoutes(app, ctx) {
  const search = createProductFinder(ctx);
  categoryRoutes(app, ctx);

  app.get(
    '/staff/products',
    forAdmins('Products by the start of a SKU, words, a list or a category', {
      querystring: pageQuery(productFilters),
      reply: pageSchema(staffProduct),
    }),
    ({ query }) => findProductsForStaff(ctx, search, query),
  );

  app.post(
    '/staff/products',
    forAdmins('Add a product with its variants', {
      body: newProduct,
      reply: productDetail,
    }),
    ({ staff, body }) => actions.addProduct(ctx, staff, body),
  );

  app.post(
    '/staff/catalogue/edit',
    forAdmins('Set a category, HSN or GST rate on many products', {
      body: editOfMany,
      reply: object({ count }),
    }),
    ({ staff, body }) => actions.editMany(ctx, staff, body),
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
