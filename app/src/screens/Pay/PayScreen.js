import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeature } from '../../api/features';
import { usePayHub } from '../../api/wallet';
import {
  Card,
  Divided,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components';
import { PeopleStrip, TransactionRow } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { HubHeader } from './HubHeader';
import { NoLockAdvice } from './PhoneLock';
import { ServiceTiles } from './ServiceTiles';
import { WalletRow } from './WalletRow';
import { WaysToPay } from './WaysToPay';

function People({ people }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t('people')}
        action={{
          label: t('transactions:title'),
          onPress: () => navigation.navigate(Routes.Transactions),
        }}
      />
      <PeopleStrip
        people={people}
        onPress={person => navigation.navigate(Routes.Person, person)}
      />
    </>
  );
}

function Recent({ hub }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title={t('recent')}
        action={{
          label: t('common:seeAll'),
          spokenLabel: t('seeAll'),
          onPress: () => navigation.navigate(Routes.Transactions),
        }}
      />
      <Card paper divided>
        <QueryState
          compact
          query={hub}
          isEmpty={({ transactions }) => transactions.length === 0}
          empty={{
            icon: 'receipt-text-outline',
            title: t('transactions:empty.title'),
            message: t('transactions:empty.message'),
          }}
        >
          {({ transactions }) => (
            <Divided>
              {transactions.map(transaction => (
                <TransactionRow
                  key={transaction.id}
                  transaction={transaction}
                />
              ))}
            </Divided>
          )}
        </QueryState>
      </Card>
    </>
  );
}

export function PayScreen() {
  const hub = usePayHub({ polls: useIsFocused() });
  useRefetchOnFocus(hub);
  const hasUpi = useFeature('transfers');
  const { bankLink, people = [], dueBills } = hub.data ?? {};
  return (
    <Screen
      header={<HubHeader hasUpi={hasUpi} link={bankLink} />}
      onRefresh={hub.refetch}
      offlineBanner={false}
    >
      <WaysToPay hasUpi={hasUpi} link={bankLink} savedAt={hub.dataUpdatedAt} />
      <NoLockAdvice />
      {hasUpi && people.length > 0 && <People people={people} />}
      <ServiceTiles dueBills={dueBills} />
      <WalletRow hub={hub} />
      <Recent hub={hub} />
    </Screen>
  );
}
