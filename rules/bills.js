import { readAccountNumber } from './accountNumbers.js';
import { Refusal } from './refusal.js';
import { istDay } from './time.js';

export const BILL_CATEGORIES = [
  'electricity',
  'postpaid',
  'landline',
  'broadband',
  'gas',
  'water',
];

export const isOverdue = ({ dueDate }, now) => dueDate < istDay(now);

/** 10, or 8–12 */
export const lengthOf = ({ minLength, maxLength }) =>
  minLength === maxLength ? `${minLength}` : `${minLength}–${maxLength}`;

/** `format` is the biller's `consumerNoFormat`. */
export function parseConsumerNo(text, format) {
  const number = readAccountNumber(text, format);
  if (!number) {
    const characters = format.digitsOnly ? 'digits' : 'letters or digits';
    throw new Refusal(
      'badConsumerNo',
      `${format.label} must be ${lengthOf(format)} ${characters}.`,
    );
  }
  return number;
}
