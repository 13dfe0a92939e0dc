import { PRODUCT_LIMITS } from '../../../../rules/products.js';
import * as catalogue from '../../../domains/catalogue/index.js';
import {
  boolean,
  count,
  idParams,
  integer,
  listOf,
  nullable,
  object,
  string,
  text,
} from '../../../platform/schemas.js';
import { forAdmins } from '../access.js';
import { recordAction } from '../log/actions.js';

const name = text(PRODUCT_LIMITS.name);

const staffCategory = object({
  id: string,
  category: string,
  subcategory: string,
  hindiName: nullable(string),
  picture: nullable(string),
  products: count,
});

// Moving a category rewrites every product in it, however many.
export const actOnCategory = (ctx, staff, { id, action, details }, change) =>
  ctx.db.inLane('bulk', () =>
    ctx.db.transaction(async () => {
      const { category, subcategory } = await catalogue.getCategory(ctx, id);
      const subject = subcategory ? `${category} > ${subcategory}` : category;
      await change();
      await recordAction(ctx, staff, { action, subject, details });
      return {};
    }),
  );

const CHANGES = {
  move: {
    summary: 'Rename a category, move it or merge it into another',
    body: object(catalogue.placeSchema.properties, { merge: boolean }),
    action: 'category.moved',
    change: catalogue.moveCategory,
  },
  position: {
    summary: 'Put a category at that place among its neighbours, from 1',
    body: object({ position: integer(1, 10_000) }),
    action: 'category.placed',
    change: (ctx, id, { position }) =>
      catalogue.placeCategory(ctx, id, position),
  },
  'hindi-name': {
    summary: 'Name a category in Hindi',
    body: object({ hindiName: nullable(name) }),
    action: 'category.namedInHindi',
    change: catalogue.updateCategory,
  },
  'picture/remove': {
    summary: 'Let a category show one of its products again',
    body: object({}),
    action: 'category.pictureRemoved',
    change: (ctx, id) => catalogue.updateCategory(ctx, id, { picture: null }),
  },
};

export function categoryRoutes(app, ctx) {
  app.get(
    '/staff/categories',
    forAdmins(
      'The categories that hold products, or the subcategories of one',
      {
        querystring: object({}, { parent: name }),
        reply: listOf(staffCategory),
      },
    ),
    async ({ query }) => ({
      items: await catalogue.listCategories(ctx, query.parent),
    }),
  );

  for (const [path, { summary, body, action, change }] of Object.entries(
    CHANGES,
  )) {
    app.post(
      `/staff/categories/:id/${path}`,
      forAdmins(summary, { params: idParams, body, reply: object({}) }),
      ({ staff, params: { id }, body: details }) =>
        actOnCategory(ctx, staff, { id, action, details }, () =>
          change(ctx, id, details),
        ),
    );
  }
}
