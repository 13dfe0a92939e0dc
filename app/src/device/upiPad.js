import { config } from '../config';

/**
 * The UpiPad that the entry hands the app, or null in a build that has none. It wraps NPCI's
 * Common Library, and each method gives a promise.
 *
 *   device()                          printable ASCII that identifies the phone and its SIMs. It
 *                                     never prompts
 *   sims()                            optional. Asks for the SMS and phone permissions, then gives
 *                                     `[{id, carrier}]` in slot order, or null if they were refused
 *   bind({to, text, simId})           sends that SMS without leaving the app, and gives whether it went
 *   credential(challenge, {signal})   takes the PIN and gives it encrypted, or null if the pad was
 *                                     closed. `signal` aborts when the PIN is no longer wanted
 *
 * Only the server's upi adapter reads the device's text, and makes or reads the other two.
 */
export const upiPad = () => config.upiPad;
