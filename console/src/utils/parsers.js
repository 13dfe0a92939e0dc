import { Refusal } from '@potli/rules';
import { paiseFromDecimal } from '@potli/rules/money.js';
import { cleanTyped } from '@potli/rules/typedInput.js';

export const required = message => text => {
  if (!cleanTyped(text)) {
    throw new Refusal('required', message);
  }
  return text;
};

export const optional = parse => text =>
  cleanTyped(text) ? parse(text) : undefined;

export const countFrom = minimum => text => {
  const hundredths = paiseFromDecimal(cleanTyped(text));
  if (hundredths === null || hundredths % 100 || hundredths < minimum * 100) {
    throw new Refusal('badCount', `Enter a whole number, ${minimum} or more.`);
  }
  return hundredths / 100;
};

export function parseIstField(text) {
  const time = new Date(`${text}+05:30`);
  if (!text || Number.isNaN(time.getTime())) {
    throw new Refusal('badTime', 'Enter a date and a time.');
  }
  return time.toISOString();
}

export const fileUpTo = megabytes => files => {
  const file = files?.[0];
  if (!file?.size || file.size > megabytes * 2 ** 20) {
    throw new Refusal(
      'badFile',
      `Choose a file that is not empty, of up to ${megabytes} MB.`,
    );
  }
  return file;
};
