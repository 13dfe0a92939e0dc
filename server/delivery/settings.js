import { makeValidator } from 'envalid';
import { rupees } from '../../rules/money.js';
import { wholeNumber } from '../platform/settings.js';

const commaList = readItem =>
  makeValidator(text => text.split(',').map(item => readItem(item.trim())));

const hourRanges = commaList(item => {
  const [from, to] = /^\d+-\d+$/.test(item) ? item.split('-').map(Number) : [];
  if (!(from < to && to <= 24)) {
    throw new Error('must be ranges of hours, such as 7-9,18-20');
  }
  return { from, to };
});

const pincodePrefixes = commaList(item => {
  if (!/^[1-9]\d{0,5}$/.test(item)) {
    throw new Error(
      'must be pincodes or their first digits, such as 560,110001',
    );
  }
  return item;
});

const twoHoursFrom = from => ({ from, to: from + 2 });

export const settings = {
  ONE_DAY_FEE_P: wholeNumber({ default: rupees(99) }),
  TWO_DAY_FEE_P: wholeNumber({ default: rupees(59) }),
  SLOT_HOURS: hourRanges({ default: [7, 9, 12, 14, 16, 18].map(twoHoursFrom) }),
  SLOT_CAPACITY: wholeNumber({ default: 40 }),
  SERVED_PINCODES: pincodePrefixes({ default: undefined }),
};
