/** What api/session.js runs when a user leaves, and before the next one signs in. */
export const forgetters = [];

/** Registers how a feature forgets what it holds about the user. */
export const onSignOut = forget => {
  forgetters.push(forget);
};
