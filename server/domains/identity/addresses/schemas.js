import { MAX_ADDRESS_LENGTHS as MAX } from '../../../../rules/address.js';
import { boolean, object, string, text } from '../../../platform/schemas.js';

export const typedPincode = text(20);

export const addressRequest = object(
  { line1: text(MAX.line1), pincode: typedPincode },
  {
    label: text(MAX.label),
    name: text(200),
    phone: text(40),
    line2: text(MAX.line2, 0),
    city: text(MAX.city),
    state: text(MAX.state),
    isDefault: boolean,
  },
);

/** What goes on the parcel. */
export const postalAddress = object({
  label: string,
  name: string,
  phone: string,
  line1: string,
  line2: string,
  city: string,
  state: string,
  pincode: string,
});

export const address = object({
  id: string,
  userId: string,
  ...postalAddress.properties,
  isDefault: boolean,
});

export const postalPart = saved =>
  Object.fromEntries(
    postalAddress.required.map(field => [field, saved[field]]),
  );
