import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import * as Routes from '../../constants/routes.js';
import { worthOffering } from '../../utils/delivery';

/** The chosen address, option and slot, read against the checkout `page` as the server last gave it. */
export function useDelivery(page) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const [chosen, setChosen] = useState({ type: 'standard' });
  const [sheet, setSheet] = useState(null);
  if (!page) {
    return null;
  }

  const addressId = params?.addressId ?? page.addressId;
  const options = worthOffering(page.deliveryOptions);
  const option = options.find(({ type }) => type === chosen.type) ?? options[0];
  const closeSheet = () => setSheet(null);
  return {
    address: page.addresses.find(({ id }) => id === addressId),
    options,
    option,
    slot: page.slots.find(
      ({ start, left }) => start === chosen.slotStart && left > 0,
    ),
    totalP: page.cart.subtotalP + option.feeP,
    sheet,
    openSheet: setSheet,
    closeSheet,
    chooseOption(type, slotStart) {
      setChosen({ type, slotStart });
      closeSheet();
    },
    chooseAddress(id) {
      navigation.setParams({ addressId: id });
      closeSheet();
    },
    addAddress() {
      closeSheet();
      navigation.navigate(Routes.AddressForm, { returnTo: Routes.Checkout });
    },
  };
}
