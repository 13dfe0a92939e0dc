import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createBooking } from '../../api/flights';
import { PartnerCheckout } from '../../components/partnerOrder';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePartnerCheckout } from '../../hooks/usePartnerCheckout';
import { FareCard } from './FareCard';
import { Itinerary } from './Journey';
import { TravellerFields, useTravellers } from './Travellers';

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('flights');
  const { flight, seats, party } = route.params;
  const { form, submit } = useTravellers(seats, party);
  const checkout = usePartnerCheckout({
    purpose: 'flight',
    amountP: flight.fareP,
    create: createBooking,
    onError({ code, fareP, cancelFeeP }) {
      if (code === 'fareChanged') {
        navigation.setParams({ flight: { ...flight, fareP, cancelFeeP } });
      }
    },
  });
  // A payment that succeeds removes this screen, which must not be questioned.
  const mayHavePaid =
    checkout.isPaying || checkout.error?.code === 'attemptUnconfirmed';
  const isEditing = useIsFocused() && !mayHavePaid;
  useLeaveGuard(form.formState.isDirty && isEditing);

  const shown = {
    flightId: flight.id,
    fareP: flight.fareP,
    cancelFeeP: flight.cancelFeeP,
  };
  const book = submit(typed => checkout.buy({ ...typed, ...shown }));
  return (
    <PartnerCheckout
      title={t('booking.title')}
      checkout={checkout}
      onPay={book}
    >
      <Itinerary flight={flight} />
      <FareCard flight={flight} seats={seats} />
      <TravellerFields form={form} seats={seats} />
    </PartnerCheckout>
  );
}
