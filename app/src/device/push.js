import { config } from '../config';

/**
 * The push service's Push, which the entry hands the app, or null in a build that has none.
 *
 *   register()                gives this phone's token
 *   onMessage(callback)       a notice has arrived that the system has not shown, so the app shows it
 *   onOpen(callback)          optional: the user tapped a notice that the system showed, perhaps
 *                             before the app had started
 *   onTokenChange(callback)   optional: `register()` would now give another token
 *
 * A notice is `{id, title, text, about}`. Each listener is added once, as the bundle loads and before
 * any screen, so it may be a background handler, which should wait for the callback's promise.
 */
export const push = () => config.push;
