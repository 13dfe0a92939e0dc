/** The only source of the time: SQL never calls now(), so that dev/ can move it. */
export const systemClock = { now: () => new Date() };
