import { StyleSheet } from 'react-native';

/** For a style that depends on a few plain values: each is made once, so React need not compare it again. */
export function sharedStyle(make) {
  const made = new Map();
  return (...values) => {
    const key = values.join();
    if (!made.has(key)) {
      made.set(key, StyleSheet.create({ style: make(...values) }).style);
    }
    return made.get(key);
  };
}
