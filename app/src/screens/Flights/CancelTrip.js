import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelTrip } from '../../api/flights';
import { Button, Hint, LinkButton, Sheet } from '../../components';
import { RefundCard } from './FareCard';

export function CancelTrip({ booking }) {
  const { t } = useTranslation('flights');
  const [isAsking, setAsking] = useState(false);
  const cancelling = useCancelTrip(booking.id);
  const close = () => setAsking(false);
  const answers = (
    <>
      <Button
        needsNetwork
        variant="danger"
        label={t('cancel.confirm')}
        loading={cancelling.isPending}
        onPress={() => cancelling.mutate(undefined, { onSettled: close })}
      />
      <LinkButton
        label={t('cancel.keep')}
        disabled={cancelling.isPending}
        onPress={close}
      />
    </>
  );
  return (
    <>
      <LinkButton
        icon="close-circle-outline"
        color="negative"
        label={t('cancel.open')}
        onPress={() => setAsking(true)}
      />
      <Sheet
        visible={isAsking}
        title={t('cancel.question')}
        subtitle={t('cancel.everyone')}
        onClose={close}
        footer={answers}
      >
        <RefundCard booking={booking} />
        <Hint icon="cash-refund">{t('cancel.where')}</Hint>
      </Sheet>
    </>
  );
}
