import { formatRupees } from '@potli/rules';
import { isOverdue } from '@potli/rules/bills.js';
import { useTranslation } from 'react-i18next';
import { DarkCard, Row, StatusPill, Text } from '../../components';
import { formatDate } from '../../utils/dates';

export function BillDue({ bill: { consumerName, dueP, dueDate } }) {
  const { t } = useTranslation('bills');
  const isLate = isOverdue({ dueDate }, new Date());
  const date = formatDate(dueDate);
  return (
    <DarkCard outlined accessible role="status">
      <Text variant="caps" color="brass">
        {t('amountDue')}
      </Text>
      <Text variant="hero" color="white">
        {formatRupees(dueP)}
      </Text>
      <Row spread wrap>
        <Text variant="label" color="white">
          {consumerName}
        </Text>
        <StatusPill
          tone={isLate ? 'negative' : 'caution'}
          label={isLate ? t('wasDue', { date }) : t('due', { date })}
        />
      </Row>
    </DarkCard>
  );
}
