import { parseAmount, Refusal } from '@potli/rules';

/** Runs a parser from rules/ on text that may be unfinished. Gives `{value}` or `{refusal}`. */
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

export const typedAmountP = text => tryParse(parseAmount, text).value;
