import { Refusal } from './refusal.js';
import { parseState } from './states.js';
import {
  cleanTyped,
  parseMobile,
  parseName,
  parsePincode,
} from './typedInput.js';

export const MAX_ADDRESS_LENGTHS = {
  label: 40,
  line1: 200,
  line2: 200,
  city: 80,
  state: 80,
};

const words = (field, code, message) => text => {
  const tidy = String(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  if (!cleanTyped(tidy) || tidy.length > MAX_ADDRESS_LENGTHS[field]) {
    throw new Refusal(code, message);
  }
  return tidy;
};

const optional = parse => text => (cleanTyped(text) ? parse(text) : '');

/** The parser of each field that a shopper types in an address. */
export const ADDRESS_PARSERS = {
  pincode: parsePincode,
  label: words('label', 'badLabel', 'Name this address, such as Home.'),
  name: parseName,
  phone: parseMobile,
  line1: words(
    'line1',
    'badStreet',
    'Enter the house number and street, in up to 200 letters.',
  ),
  line2: optional(
    words('line2', 'badArea', 'Keep the area and landmark to 200 letters.'),
  ),
  city: words('city', 'badCity', 'Enter the city or town.'),
  state: parseState,
};

/** On one line: `14 Palm Grove, Indiranagar, Bengaluru 560038`. */
export const formatAddress = ({ line1, line2, city, pincode }) =>
  [line1, line2, `${city} ${pincode}`].filter(Boolean).join(', ');
