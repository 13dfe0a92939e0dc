import { useUnacknowledgedPurchases } from '../../api/membership';

/** A purchase can complete while the user is anywhere in the app, or away from it. */
export function StorePurchases() {
  useUnacknowledgedPurchases();
  return null;
}
