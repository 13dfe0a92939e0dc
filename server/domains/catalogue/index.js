export { claimDeals, releaseDeals } from './deals/claims.js';
export { createDeal, endDeal, listDeals } from './deals/deals.js';
export { listDealsForStaff } from './deals/forStaff.js';
export { joinDeal } from './deals/offer.js';
export { exportCatalogue } from './import/export.js';
export { importCatalogue } from './import/importCatalogue.js';
export { addRating, changeProduct, updateProduct } from './products/changes.js';
export { editableFields } from './products/fields.js';
export { findProductsForStaff, productForStaff } from './products/forStaff.js';
export { pictureRoute } from './products/pictureRoute.js';
export {
  addPicture,
  MAX_PICTURE_BYTES,
  removePicture,
  storePicture,
} from './products/pictures.js';
export {
  lockProduct,
  productColumns,
  productsByIds,
  productsWhereIdIn,
} from './products/read.js';
export { saveProducts } from './products/save.js';
export {
  MAX_STOCK,
  newDealSchema,
  productFields,
  productSchema,
} from './products/schemas.js';
export {
  holdStock,
  lockProducts,
  releaseHeldStock,
  restock,
  sellHeldStock,
  sellStock,
} from './stock/moves.js';
export { adjustStock } from './stock/shelf.js';
