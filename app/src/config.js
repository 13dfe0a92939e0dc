/**
 * What the entry hands the app.
 *
 *   apiUrl    the server's address, with no slash at the end
 *   push      Push {register(), onMessage(callback)}, or null where the build has none
 *   billing   Billing {getPlans(), purchase(planId), restore()}, or null where the build has none
 */
export const config = { apiUrl: '', push: null, billing: null };
