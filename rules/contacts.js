import { tryParse } from './tryParse.js';
import { cleanTyped, parseMobile } from './typedInput.js';

const alphabetically = (a, b) => (a.sortKey < b.sortKey ? -1 : 1);

/** One `{name, phone}` for each Indian mobile number in `[{name, numbers}]`, however often it was saved. */
export function mergeContacts(saved) {
  const names = new Map();
  for (const { name, numbers } of saved) {
    for (const number of numbers) {
      const phone = tryParse(parseMobile, number).value;
      if (phone && !names.get(phone)) {
        names.set(phone, name.trim());
      }
    }
  }
  // Sorted by a plain key: localeCompare is too slow on Hermes for thousands of names.
  return [...names]
    .map(([phone, name]) => ({
      phone,
      name,
      sortKey: `${name ? '' : '\uffff'}${cleanTyped(name).toLowerCase()} ${phone}`,
    }))
    .sort(alphabetically);
}

/** Those `people` in whose `textOf` every typed word occurs. Part of a number may be typed with its prefix. */
export function findPeople(people, typed, textOf = person => person.sortKey) {
  const words = cleanTyped(typed)
    .toLowerCase()
    .replace(/^(\+91|0+)/, '')
    .split(/[ -]/);
  return people.filter(person =>
    words.every(word => textOf(person).includes(word)),
  );
}
