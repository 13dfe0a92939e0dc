/**
 * What the entry hands the app.
 *
 *   apiUrl    the server's address, with no slash at the end
 *   push      the Push of device/push.js, or null where the build has none
 *   billing   the Billing of device/billing.js, or null where the build has none
 *   upiPad    the UpiPad of device/upiPad.js, or null where the build has none
 */
export const config = { apiUrl: '', push: null, billing: null, upiPad: null };
