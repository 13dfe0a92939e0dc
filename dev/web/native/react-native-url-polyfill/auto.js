// A browser's own URL needs no polyfill.
export {};
