import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * A map whose every `set` is appended to a file, so that a stand-in survives a restart or a kill.
 * The file is read when first asked about, since most processes only add to it.
 */
export function openJournal(dataDir, name) {
  mkdirSync(join(dataDir, 'stand-ins'), { recursive: true });
  const file = join(dataDir, 'stand-ins', `${name}.jsonl`);
  const readText = () => (existsSync(file) ? readFileSync(file, 'utf8') : '');
  let records;
  const all = () =>
    (records ??= new Map(
      readText()
        .split('\n')
        .filter(Boolean)
        .map(line => JSON.parse(line)),
    ));
  return {
    get: key => all().get(key),
    values: () => [...all().values()],
    set(key, value) {
      appendFileSync(file, `${JSON.stringify([key, value])}\n`);
      records?.set(key, value);
      return value;
    },
    /** The value that any process set last. */
    readLatest() {
      const text = readText();
      const end = text.lastIndexOf('\n');
      return end < 0
        ? undefined
        : JSON.parse(text.slice(text.lastIndexOf('\n', end - 1) + 1, end))[1];
    },
  };
}
