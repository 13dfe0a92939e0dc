/**
 * Remembers what `read(text)` gave, and starts afresh after `most` texts. It is for work so small
 * that an LRU cache's bookkeeping would cost as much.
 */
export function remembering(read, most = 1000) {
  const known = new Map();
  return text => {
    let result = known.get(text);
    if (result === undefined) {
      if (known.size >= most) {
        known.clear();
      }
      known.set(text, (result = read(text)));
    }
    return result;
  };
}
