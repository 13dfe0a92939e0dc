import { useTranslation } from 'react-i18next';
import { useFeature } from '../../api/features';
import { Card, Text } from '../../components';
import { SavedBillerRow } from '../../components/partnerOrder';
import { useIsOnline } from '../../hooks/useIsOnline';

export function DueBills({ bills = [] }) {
  const { t } = useTranslation('pay');
  const isOnline = useIsOnline();
  const paysBills = useFeature('bills');
  if (!paysBills || bills.length === 0) {
    return null;
  }
  const payNow = (
    <Text variant="strong" color={isOnline ? 'link' : 'quiet'}>
      {t('payBill')}
    </Text>
  );
  return (
    <Card paper divided>
      {bills.map(saved => (
        <SavedBillerRow
          key={saved.id}
          saved={saved}
          right={payNow}
          disabled={!isOnline}
        />
      ))}
    </Card>
  );
}
