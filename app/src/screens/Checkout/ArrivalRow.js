import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';
import { formatDate, formatTimeRange } from '../../utils/dates';

/** A delivery `option`, with its `slot` if it has one. */
export function ArrivalRow({ option: { type, day, feeP }, slot, ...row }) {
  const { t } = useTranslation('checkout');
  const date = slot?.start ?? day;
  const facts = [
    slot ? formatTimeRange(slot.start, slot.end) : t(`options.${type}`),
    feeP > 0 ? formatRupees(feeP) : t('cart:summary.free'),
  ];
  return (
    <ListRow
      icon={type === 'slot' ? 'calendar-clock-outline' : 'truck-fast-outline'}
      title={date ? t('arrives', { date: formatDate(date) }) : t('slot.choose')}
      subtitle={facts.join(' · ')}
      {...row}
    />
  );
}
