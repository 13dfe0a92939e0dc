import { config } from '../config';

/**
 * The app store's Billing, which the entry hands the app, or null in a build that has none.
 *
 *   getPlans()             gives `[{id, priceP, months}]`
 *   purchase(planId)       gives the store's receipt, or null if the user backed out. While the store
 *                          waits for the money, it throws an error whose `code` is `purchasePending`
 *   restore()              gives the receipts of what this phone's store account subscribes to
 *
 * Play refunds a purchase that is not acknowledged within three days, so it also needs these:
 *
 *   acknowledge(receipt)   called once the server has accepted the receipt, and perhaps again later
 *   getUnacknowledged()    gives the receipts that are paid for and not yet acknowledged
 *   onPurchase(callback)   calls back when a purchase completes outside `purchase`, as a pending one
 *                          does, and gives a function that stops it
 *
 * A receipt is text that only the server's store adapter reads.
 */
export const billing = () => config.billing;
