import { Refusal } from '@potli/rules';
import { cleanTyped } from '@potli/rules/typedInput.js';
import { countFrom, optional, required } from '../../utils/parsers.js';

export const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
export const SPEEDS = { twoDay: '2-day', oneDay: '1-day', slot: 'Slots' };

export const hourInWords = hour =>
  ({ 12: 'Noon', 24: 'Midnight' })[hour] ??
  `${hour % 12} ${hour < 12 ? 'am' : 'pm'}`;

const listOf = parse => text => [
  ...new Set(
    cleanTyped(text)
      .split(/[ ,;]+/)
      .filter(Boolean)
      .map(parse),
  ),
];

function parsePincodeStart(text) {
  if (!/^[1-9]\d{0,5}$/.test(text)) {
    throw new Refusal(
      'badPincode',
      `“${text}” is not a pincode or its first digits.`,
    );
  }
  return text;
}

// People write a pincode as 560 038, which must not be read as all of 560.
const parsePincodes = text =>
  listOf(parsePincodeStart)(
    text
      .split(/[,;\n]/)
      .map(item => cleanTyped(item).replace(/^(\d{3}) (\d{3})$/, '$1$2'))
      .join(),
  );

function parseDay(text) {
  const parts = text.split(/[-/.]/).map(part => part.padStart(2, '0'));
  const day = (parts[0].length === 4 ? parts : parts.reverse()).join('-');
  if (new Date(`${day}T00:00:00Z`).toJSON()?.slice(0, 10) !== day) {
    throw new Refusal('badDay', `“${text}” is not a date such as 26-01-2027.`);
  }
  return day;
}

export const ZONE_PARSERS = {
  name: required('Name this zone.'),
  pincodes: parsePincodes,
  standardDays: countFrom(1),
  groceryDays: text => optional(countFrom(1))(text) ?? null,
  cutOffHour: Number,
  closedWeekdays: days => days.map(Number),
  holidays: listOf(parseDay),
};

/** A zone as its form holds it. */
export const asTyped = zone => ({
  ...zone,
  pincodes: zone.pincodes.join(', '),
  closedWeekdays: zone.closedWeekdays.map(String),
  holidays: zone.holidays
    .map(day => day.split('-').reverse().join('-'))
    .join(', '),
});
