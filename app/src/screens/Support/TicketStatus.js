import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components';

const TONES = { open: 'caution', answered: 'positive', closed: 'neutral' };

export function TicketStatus({ ticket: { status } }) {
  const { t } = useTranslation('support');
  return <StatusPill tone={TONES[status]} label={t(`status.${status}`)} />;
}
