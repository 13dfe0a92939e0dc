import * as Routes from '../../constants/routes.js';
import { AddressesScreen } from './AddressesScreen';
import { AddressFormScreen } from './AddressFormScreen';

export const screens = {
  [Routes.Addresses]: AddressesScreen,
  [Routes.AddressForm]: AddressFormScreen,
};
