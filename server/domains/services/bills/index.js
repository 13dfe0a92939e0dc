export { listDueBills } from './savedBillers.js';
export { savedBiller as savedBillerSchema } from './schemas.js';
export { orderKind } from './orderKind.js';
