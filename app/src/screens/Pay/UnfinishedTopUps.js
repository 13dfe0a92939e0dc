import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';
import { formatWhen } from '../../utils/payments';

export function UnfinishedTopUps({ topUps }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <Card paper divided>
      {topUps.map(({ id, amountP, createdAt }) => (
        <ListRow
          key={id}
          icon="clock-outline"
          title={t('addMoney.unfinished', { amountP })}
          subtitle={t('addMoney.takesRoom', { when: formatWhen(createdAt) })}
          subtitleColor="caution"
          onPress={() => navigation.push(Routes.Payment, { id })}
        />
      ))}
    </Card>
  );
}
