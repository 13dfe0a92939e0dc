/** A short phrase that wraps to the next line whole. */
export const unbroken = phrase => phrase.replaceAll(' ', '\u00a0');
