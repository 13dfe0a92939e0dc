export {
  getCategory,
  listCategories,
  placeCategory,
  updateCategory,
} from './categories/categories.js';
export { moveCategory } from './categories/moving.js';
export { claimDeals, releaseDeals } from './deals/claims.js';
export { createDeal, endDeal, listDeals } from './deals/deals.js';
export { listDealsForStaff } from './deals/forStaff.js';
export { joinDeal } from './deals/offer.js';
export { exportCatalogue } from './import/export.js';
export { getImport, listImports } from './import/history.js';
export { importCatalogue, previewImport } from './import/importCatalogue.js';
export { addProduct } from './products/adding.js';
export {
  addRating,
  changeStockBy,
  setFields,
  updateProduct,
} from './products/changes.js';
export { editableFields } from './products/fields.js';
export {
  findProductsForStaff,
  PRODUCT_LISTS,
  productsMatching,
  productsWithVariants,
} from './products/finding.js';
export { productForStaff } from './products/forStaff.js';
export { setNeedsGstRate } from './products/listingRules.js';
export { pictureRoute } from './products/pictureRoute.js';
export {
  addPicture,
  MAX_PICTURE_BYTES,
  movePicture,
  removePicture,
  storePicture,
} from './products/pictures.js';
export {
  joinShownVariant,
  lockProduct,
  productColumns,
  productsByIds,
  productsWhereIdIn,
} from './products/read.js';
export { saveProducts } from './products/save.js';
export {
  detailFields,
  MAX_STOCK,
  newDealSchema,
  placeSchema,
  productFields,
  productSchema,
} from './products/schemas.js';
export { updateAllVariants } from './products/variants.js';
export {
  holdStock,
  lockProducts,
  releaseHeldStock,
  restock,
  sellHeldStock,
  sellStock,
} from './stock/moves.js';
