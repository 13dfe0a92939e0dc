import { readAccountNumber } from './accountNumbers.js';
import { findByName } from './nameSearch.js';
import { Refusal } from './refusal.js';
import { STATES } from './states.js';
import { istDay } from './time.js';

export const BILL_CATEGORIES = [
  'electricity',
  'postpaid',
  'landline',
  'broadband',
  'gas',
  'water',
];

function textOf({ name, area = '' }) {
  const text = `${name} ${area}`;
  const states = STATES.filter(state => text.includes(state.name));
  return [text, ...states.map(state => state.hindiName)].join(' ');
}

/** By name or area, in English or Hindi. */
export const findBillers = (billers, typed) =>
  findByName(billers, typed, textOf);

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
