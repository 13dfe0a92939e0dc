export { PayStep } from './PayStep';
export { PurchaseScreen } from './PurchaseScreen';
export { RecentPurchases } from './RecentPurchases';
export { SavedBillerRow } from './SavedBillerRow';
export { PurchasePill } from './status';
