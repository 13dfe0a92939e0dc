export { addRating, updateProduct } from './changes.js';
export { claimDeals, releaseDeals } from './dealClaims.js';
export { createDeal, endDeal, listDeals } from './deals.js';
export { pictureRoute } from './pictureRoute.js';
export { addPicture, MAX_PICTURE_BYTES, removePicture } from './pictures.js';
export {
  joinDeal,
  lockProducts,
  productColumns,
  productsByIds,
} from './products.js';
export { saveProducts } from './save.js';
export {
  newDealSchema,
  productChangesSchema,
  productFields,
  productSchema,
} from './schemas.js';
export {
  holdStock,
  releaseHeldStock,
  restock,
  sellHeldStock,
  sellStock,
} from './stock.js';
export { exportCatalogue } from './export.js';
export { importCatalogue } from './import/importCatalogue.js';
