import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A map whose every `set` is appended to a file, so that a stand-in survives a restart or a kill. */
export function openJournal(dataDir, name) {
  mkdirSync(join(dataDir, 'stand-ins'), { recursive: true });
  const file = join(dataDir, 'stand-ins', `${name}.jsonl`);
  const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
  const records = new Map(lines.filter(Boolean).map(line => JSON.parse(line)));
  return {
    get: key => records.get(key),
    values: () => [...records.values()],
    set(key, value) {
      appendFileSync(file, `${JSON.stringify([key, value])}\n`);
      records.set(key, value);
      return value;
    },
  };
}
