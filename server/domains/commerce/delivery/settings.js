import { makeValidator } from 'envalid';
import { rupees } from '../../../../rules/money.js';
import { wholeNumber } from '../../../platform/settings.js';

const itemsOf = text => text.split(',').map(item => item.trim());

const hourRanges = makeValidator(text => {
  const ranges = itemsOf(text).map(item => {
    const [, from, to] = /^(\d+)-(\d+)$/.exec(item)?.map(Number) ?? [];
    return { from, to };
  });
  const endsInTime = ({ from, to }, index) =>
    from < to && to <= (ranges[index + 1]?.from ?? 24);
  if (!ranges.every(endsInTime)) {
    throw new Error('must be ranges of hours in order, such as 7-9,18-20');
  }
  return ranges;
});

const pincodePrefixes = makeValidator(text => {
  if (!itemsOf(text).every(item => /^[1-9]\d{0,5}$/.test(item))) {
    throw new Error(
      'must be pincodes or their first digits, such as 560,110001',
    );
  }
  return itemsOf(text);
});

const twoHoursFrom = from => ({ from, to: from + 2 });

export const settings = {
  ONE_DAY_FEE_P: wholeNumber({ default: rupees(99) }),
  TWO_DAY_FEE_P: wholeNumber({ default: rupees(59) }),
  SLOT_HOURS: hourRanges({ default: [7, 9, 12, 14, 16, 18].map(twoHoursFrom) }),
  SLOT_CAPACITY: wholeNumber({ default: 40 }),
  SERVED_PINCODES: pincodePrefixes({ default: undefined }),
};
