import { AddressesScreen } from './AddressesScreen';
import { AddressFormScreen } from './AddressFormScreen';

export const screens = {
  Addresses: AddressesScreen,
  AddressForm: AddressFormScreen,
};
