export { PayStep } from './PayStep';
export { PurchaseScreen } from './PurchaseScreen';
export { RecentPurchases } from './RecentPurchases';
export { PurchasePill } from './status';
