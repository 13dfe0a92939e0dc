import { cancellationRefundP } from '@potli/rules/flights.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider, Text } from '../../components';

export function FareCard({ flight, seats, canCancel = true }) {
  const { t } = useTranslation('flights');
  return (
    <Card paper>
      <AmountRow
        total
        label={t('fare.for', { count: seats })}
        amountP={flight.fareP}
      />
      {canCancel && (
        <>
          <AmountRow label={t('fare.fee')} amountP={flight.cancelFeeP} />
          <Text variant="caption" color="positive">
            {t('fare.terms', { refundP: cancellationRefundP(flight) })}
          </Text>
        </>
      )}
    </Card>
  );
}

export function RefundCard({ booking }) {
  const { t } = useTranslation('flights');
  const refundP = cancellationRefundP(booking);
  return (
    <Card paper>
      <AmountRow label={t('fare.paid')} amountP={booking.fareP} />
      <AmountRow label={t('fare.fee')} amountP={refundP - booking.fareP} />
      <Divider />
      <AmountRow
        total
        label={t('fare.refund')}
        amountP={refundP}
        color="positive"
      />
    </Card>
  );
}
