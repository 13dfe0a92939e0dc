import { randomBytes } from 'node:crypto';
import { openJournal } from './journal.js';

/** A random secret that is made on first use and kept in the data folder. */
export function demoSecret(dataDir, name) {
  const secrets = openJournal(dataDir, 'secrets');
  return (
    secrets.get(name) ?? secrets.set(name, randomBytes(32).toString('hex'))
  );
}
