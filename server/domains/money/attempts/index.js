export { closeAttempt, requireOpenAttempt } from './closing.js';
export { findUnansweredPayment, repeatsSchema } from './repeats.js';
