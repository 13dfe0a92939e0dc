import { randomUUID } from 'node:crypto';
import { openJournal } from './journal.js';

const SHOWN = 100;

/** Messages that would have left the machine. `list` filters by any of their fields, newest first. */
export function openInbox({ dataDir, clock }, name) {
  const messages = openJournal(dataDir, name);
  return {
    add: message => messages.set(randomUUID(), { ...message, at: clock.now() }),
    list: filter => ({
      items: messages
        .values()
        .filter(message =>
          Object.entries(filter).every(
            ([field, value]) => message[field] === value,
          ),
        )
        .slice(-SHOWN)
        .reverse(),
    }),
  };
}
