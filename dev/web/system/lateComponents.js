import { use } from 'react';

let loading;
let requires;

/** Fetches the file that ../lateLoading.js makes. */
export const loadLateComponents = () =>
  (loading ??= import('virtual:late-components').then(list => {
    requires = list.default;
  }));

export const hasLateComponents = () => requires !== undefined;

/** Stands for `require` while React renders, and holds the render back until the file has come. */
export function requireLate(name) {
  if (!requires) {
    // eslint-disable-next-line react-hooks/rules-of-hooks
    use(loadLateComponents());
  }
  return requires[name]();
}
