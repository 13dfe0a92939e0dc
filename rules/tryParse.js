import { Refusal } from './refusal.js';

/** Runs a parser on text that may be unfinished or of another kind. Gives `{value}` or `{refusal}`. */
export function tryParse(parse, text) {
  try {
    return { value: parse(text) };
  } catch (error) {
    if (error instanceof Refusal) {
      return { refusal: error };
    }
    throw error;
  }
}
