import { config } from '../config';

/**
 * The app store's Billing, which the entry hands the app, or null in a build that has none.
 *
 *   getPlans()         gives `[{id, priceP, months}]`
 *   purchase(planId)   gives the store's receipt, or null if the user backed out
 *   restore()          gives the receipts of what this phone's store account subscribes to
 *
 * A receipt is text that only the server's store adapter reads.
 */
export const billing = () => config.billing;
