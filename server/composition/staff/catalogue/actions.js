import * as catalogue from '../../../domains/catalogue/index.js';
import { badField, conflict, found } from '../../../platform/errors.js';
import { recordAction } from '../log/actions.js';

/** A request that says which `version` of the product its form showed is refused if that is not the latest. */
function checkVersion(stored, version = stored.version) {
  if (version !== stored.version) {
    throw conflict(
      'changedMeanwhile',
      'A colleague or an import has changed this product since you opened this form, so nothing was saved. Close it to see how the product stands now.',
    );
  }
}

/**
 * Makes an action on one product, which gives the product as it then is. `describe(stored, request)`
 * gives what is logged, and `change(ctx, stored, request)` runs under the product's lock.
 */
const productAction =
  (action, describe, change) =>
  async (ctx, staff, productId, { version, clientRequestId, ...request }) => {
    await ctx.db.transaction(async () => {
      const stored = await catalogue.lockProduct(ctx, productId);
      const isFirstTry = await recordAction(ctx, staff, {
        action,
        subjectId: productId,
        subject: stored.title,
        details: describe(stored, request),
        onceKey: clientRequestId,
      });
      if (isFirstTry) {
        checkVersion(stored, version);
        await change(ctx, stored, request);
      }
    });
    return catalogue.productForStaff(ctx, productId);
  };

const asRequested = (_stored, request) => request;
const update = (ctx, { id }, changes) =>
  catalogue.updateProduct(ctx, id, changes);

export const changePrice = productAction(
  'product.repriced',
  ({ priceP, mrpP }, prices) => ({
    ...prices,
    oldPriceP: priceP,
    oldMrpP: mrpP,
  }),
  update,
);

export const editProduct = productAction(
  'product.edited',
  (_stored, { allVariants, ...changes }) => ({
    fields: Object.keys(changes),
    status: changes.status,
    allVariants,
  }),
  (ctx, { id }, { allVariants, ...changes }) =>
    allVariants
      ? catalogue.updateAllVariants(ctx, id, changes)
      : catalogue.updateProduct(ctx, id, changes),
);

/** Takes a difference, not a new count, so that a sale made while the form was open still counts. */
export const changeStock = productAction(
  'product.restocked',
  asRequested,
  (ctx, { id }, { change }) => catalogue.changeStockBy(ctx, id, change),
);

export const removePicture = productAction(
  'product.pictureRemoved',
  asRequested,
  (ctx, { id, images }, { image }) => {
    found(images.includes(image), 'picture');
    return catalogue.removePicture(ctx, { productId: id, image });
  },
);

export const movePicture = productAction(
  'product.pictureMoved',
  asRequested,
  (ctx, { id }, move) => catalogue.movePicture(ctx, { productId: id, ...move }),
);

export const createDeal = productAction(
  'product.dealCreated',
  asRequested,
  (ctx, { id }, deal) => catalogue.createDeal(ctx, { ...deal, productId: id }),
);

/** For an action that learns its product by doing `work`, which gives `{id, title, details}`. */
const logged = (ctx, staff, action, work) =>
  ctx.db.transaction(async () => {
    const { id, title, details } = await work();
    await recordAction(ctx, staff, {
      action,
      subjectId: id,
      subject: title,
      details,
    });
    return catalogue.productForStaff(ctx, id);
  });

/** Locks nothing until the picture has been resized, which is slow. */
export const addPicture = (ctx, staff, productId, bytes) =>
  logged(ctx, staff, 'product.pictureAdded', () =>
    catalogue.addPicture(ctx, { productId, bytes }),
  );

export const endDeal = (ctx, staff, dealId) =>
  logged(ctx, staff, 'product.dealEnded', async () => {
    const { productId, title, priceP } = await catalogue.endDeal(ctx, dealId);
    return { id: productId, title, details: { priceP } };
  });

export const addProduct = (ctx, staff, item) =>
  logged(ctx, staff, 'product.added', async () => ({
    id: await catalogue.addProduct(ctx, item),
    title: item.title,
    details: { variants: item.variants.length },
  }));

export function editMany(ctx, staff, { ids, matching, changes }) {
  if (Boolean(ids) === Boolean(matching?.show ?? matching?.category)) {
    throw badField(
      'ids',
      'badRequest',
      'Give either ids, or a list or category to match.',
    );
  }
  if (Object.keys(changes).length === 0) {
    throw badField('changes', 'badRequest', 'Give at least one thing to set.');
  }
  const chosen = ids
    ? catalogue.productsWithVariants(ids)
    : catalogue.productsMatching(matching);
  return ctx.db.inLane('bulk', () =>
    ctx.db.transaction(async () => {
      const count = await catalogue.setFields(ctx, chosen, changes);
      await recordAction(ctx, staff, {
        action: 'catalogue.edited',
        subject: 'The catalogue',
        details: { ...changes, count },
      });
      return { count };
    }),
  );
}
