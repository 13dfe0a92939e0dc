import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createBooking } from '../../api/flights';
import { PayStep } from '../../components/purchase';
import * as Routes from '../../constants/routes.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePayStep } from '../../hooks/usePayStep';
import { FareCard } from './FareCard';
import { Itinerary } from './Journey';
import { TravellerFields, useTravellers } from './Travellers';

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation('flights');
  const { flight, seats } = route.params;
  const { form, submit } = useTravellers(seats);
  const step = usePayStep({
    purpose: 'flight',
    amountP: flight.fareP,
    create: createBooking,
    success: Routes.Trip,
    onError({ code, fareP, cancelFeeP }) {
      if (code === 'fareChanged') {
        navigation.setParams({ flight: { ...flight, fareP, cancelFeeP } });
      }
    },
  });
  // A payment that succeeds removes this screen, which must not be questioned.
  const isEditing = useIsFocused() && !step.isPaying;
  useLeaveGuard(form.formState.isDirty && isEditing);

  const shown = {
    flightId: flight.id,
    fareP: flight.fareP,
    cancelFeeP: flight.cancelFeeP,
  };
  const book = submit(party => step.buy({ ...party, ...shown }));
  return (
    <PayStep title={t('booking.title')} step={step} onPay={book}>
      <Itinerary flight={flight} />
      <FareCard flight={flight} seats={seats} />
      <TravellerFields form={form} seats={seats} />
    </PayStep>
  );
}
