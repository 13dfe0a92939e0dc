export { PartnerCheckout } from './PartnerCheckout';
export { PartnerOrderScreen } from './PartnerOrderScreen';
export { RecentPartnerOrders } from './RecentPartnerOrders';
export { SavedBillerRow } from './SavedBillerRow';
export { PartnerOrderPill } from './status';
