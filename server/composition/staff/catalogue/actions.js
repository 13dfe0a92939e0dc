import * as catalogue from '../../../domains/catalogue/index.js';
import { found } from '../../../platform/errors.js';
import { recordAction } from '../log/actions.js';

/** Runs `change(storedRow, record)` under the product's lock, and gives the product as it then is. */
async function actOnProduct(ctx, staff, productId, change) {
  await ctx.db.transaction(async () => {
    const stored = await catalogue.lockProduct(ctx, productId);
    const about = { subjectId: productId, subject: stored.title };
    await change(stored, (action, details, onceKey) =>
      recordAction(ctx, staff, { ...about, action, details, onceKey }),
    );
  });
  return catalogue.productForStaff(ctx, productId);
}

export const changePrice = (ctx, staff, productId, prices) =>
  actOnProduct(ctx, staff, productId, async (stored, record) => {
    await catalogue.updateProduct(ctx, productId, prices);
    await record('product.repriced', {
      ...prices,
      oldPriceP: stored.priceP,
      oldMrpP: stored.mrpP,
    });
  });

/** Takes a difference, not a new count, so that a sale made while the form was open still counts. */
export const changeStock = (
  ctx,
  staff,
  productId,
  { change, clientRequestId },
) =>
  actOnProduct(ctx, staff, productId, async (stored, record) => {
    if (!(await record('product.restocked', { change }, clientRequestId))) {
      return;
    }
    await catalogue.adjustStock(ctx, productId, { change });
    await catalogue.updateProduct(ctx, productId, {});
  });

/** Locks nothing until the picture has been resized, which is slow. */
export async function addPicture(ctx, staff, productId, bytes) {
  await ctx.db.transaction(async () => {
    const { title } = await catalogue.addPicture(ctx, { productId, bytes });
    await recordAction(ctx, staff, {
      action: 'product.pictureAdded',
      subjectId: productId,
      subject: title,
    });
  });
  return catalogue.productForStaff(ctx, productId);
}

export const removePicture = (ctx, staff, productId, { image }) =>
  actOnProduct(ctx, staff, productId, async ({ images }, record) => {
    found(images.includes(image), 'picture');
    await catalogue.removePicture(ctx, { productId, image });
    await record('product.pictureRemoved', { image });
  });

export const createDeal = (ctx, staff, productId, deal) =>
  actOnProduct(ctx, staff, productId, async (_stored, record) => {
    await catalogue.createDeal(ctx, { ...deal, productId });
    await record('product.dealCreated', deal);
  });

export const endDeal = (ctx, staff, dealId) =>
  ctx.db.transaction(async () => {
    const { productId, title, priceP } = await catalogue.endDeal(ctx, dealId);
    await recordAction(ctx, staff, {
      action: 'product.dealEnded',
      subjectId: productId,
      subject: title,
      details: { priceP },
    });
    return catalogue.productForStaff(ctx, productId);
  });
