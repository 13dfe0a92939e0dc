import { setTimeout as wait } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, and gives its result. */
export async function eventually(check, withinMs = 60_000) {
  const deadline = Date.now() + withinMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await wait(50);
    }
  }
}
