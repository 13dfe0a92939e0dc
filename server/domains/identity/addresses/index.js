export { addAddress, getAddress, listAddresses } from './addressBook.js';
export {
  address as addressSchema,
  postalAddress as postalAddressSchema,
  postalPart,
  typedPincode,
} from './schemas.js';
export { findPlace } from './pincodes.js';
