import * as Routes from '../../constants/routes.js';

export const screens = {
  [Routes.Addresses]: () => require('./AddressesScreen').AddressesScreen,
  [Routes.AddressForm]: () => require('./AddressFormScreen').AddressFormScreen,
};
