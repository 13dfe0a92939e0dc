import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as Routes from '../../constants/routes.js';
import { deliveryPromise, worthOffering } from '../../utils/delivery';

function whatIsMissing({ address, option, slot }) {
  if (!address) {
    return 'address';
  }
  if (address.refusal) {
    return address.refusal.code === 'addressNeedsState'
      ? 'state'
      : 'servedAddress';
  }
  return option.type === 'slot' && !slot ? 'slot' : null;
}

/** The chosen address, option and slot, read against the checkout `page` as the server last gave it. */
export function useDelivery(page) {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState({});
  const [sheet, setSheet] = useState(null);
  if (!page) {
    return null;
  }

  const address = page.addresses.find(({ id }) => id === page.addressId);
  const options = worthOffering(page.deliveryOptions);
  const ofType = wanted => options.find(({ type }) => type === wanted);
  const option = ofType(chosen.type) ?? ofType(deliveryPromise(options).type);
  const slot = page.slots.find(
    ({ start, left }) => start === chosen.slotStart && left > 0,
  );
  const closeSheet = () => setSheet(null);

  function openAddressForm(id) {
    closeSheet();
    navigation.navigate(Routes.AddressForm, { id, returnTo: Routes.Checkout });
  }

  return {
    chosen,
    address,
    options,
    option,
    slot,
    missing: whatIsMissing({ address, option, slot }),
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
    addAddress: () => openAddressForm(),
    editAddress: () => openAddressForm(address.id),
  };
}
