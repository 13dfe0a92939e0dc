import { rupees } from '../../../rules/money.js';
import { OPERATORS, operatorsOf } from '../../../rules/recharge.js';

// Made up: `[kind, rupees, description, days]`.
const PLANS = {
  mobile: [
    ['unlimited', 199, '1 GB a day, unlimited calls, 100 SMS a day', 21],
    ['unlimited', 299, '1.5 GB a day, unlimited calls, 100 SMS a day', 28],
    ['unlimited', 579, '1.5 GB a day, unlimited calls, 100 SMS a day', 56],
    ['unlimited', 859, '2 GB a day, unlimited 5G and calls, 100 SMS a day', 84],
    ['unlimited', 3499, '2.5 GB a day, unlimited 5G and calls', 365],
    ['data', 19, '1 GB', 1],
    ['data', 69, '6 GB', 7],
    ['data', 219, '30 GB', 30],
    ['talktime', 50, 'Talktime for calls and SMS, after taxes'],
    ['talktime', 500, 'Talktime for calls, SMS and roaming, after taxes'],
  ],
  dth: [
    ['channels', 249, 'Family pack: 180 channels', 30],
    ['channels', 399, 'Family and sports pack: 230 channels, 40 in HD', 30],
    ['channels', 1399, 'Family pack: 180 channels', 180],
    ['channels', 4299, 'Family and sports pack: 230 channels, 40 in HD', 365],
    ['addOn', 45, 'Children: 9 channels', 30],
    ['addOn', 89, 'Films: 14 channels', 30],
  ],
};

export function plansOf(operator) {
  const { service } = OPERATORS[operator];
  const markUp = 10 * operatorsOf(service).indexOf(operator);
  return PLANS[service].map(
    ([kind, price, description, validityDays], index) => ({
      id: `${operator}-${index + 1}`,
      kind,
      amountP: rupees(price + markUp),
      description,
      validityDays,
    }),
  );
}
