import { readAccountNumber } from './accountNumbers.js';
import { Refusal } from './refusal.js';
import { parseMobile } from './typedInput.js';

export const OPERATORS = {
  jio: { name: 'Jio', service: 'mobile' },
  airtel: { name: 'Airtel', service: 'mobile' },
  vi: { name: 'Vi', service: 'mobile' },
  bsnl: { name: 'BSNL', service: 'mobile' },
  tataPlay: { name: 'Tata Play', service: 'dth' },
  airtelDigitalTv: { name: 'Airtel Digital TV', service: 'dth' },
  dishTv: { name: 'Dish TV', service: 'dth' },
  d2h: { name: 'd2h', service: 'dth' },
  sunDirect: { name: 'Sun Direct', service: 'dth' },
};

export const PLAN_KINDS = [
  'unlimited',
  'data',
  'talktime',
  'channels',
  'addOn',
];

export const operatorsOf = service =>
  Object.keys(OPERATORS).filter(id => OPERATORS[id].service === service);

// Wide enough for every operator. Whether an ID exists is the operator's to say.
const SUBSCRIBER_ID = { minLength: 6, maxLength: 14, digitsOnly: true };

function parseSubscriberId(text) {
  const id = readAccountNumber(text, SUBSCRIBER_ID);
  if (!id) {
    throw new Refusal(
      'badSubscriberId',
      'Enter a subscriber ID of 6 to 14 digits.',
    );
  }
  return id;
}

export const NUMBER_PARSERS = { mobile: parseMobile, dth: parseSubscriberId };
export const SERVICES = Object.keys(NUMBER_PARSERS);
