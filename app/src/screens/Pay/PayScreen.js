import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePayHub } from '../../api/wallet';
import {
  BandedCard,
  Divided,
  IconButton,
  QueryState,
  Screen,
  TabHeader,
} from '../../components';
import { RecentPayees, TransactionRow } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { DueBills } from './DueBills';
import { ServiceTiles } from './ServiceTiles';
import { WalletCard } from './WalletCard';

export function PayScreen({ navigation }) {
  const { t } = useTranslation('pay');
  const hub = usePayHub({ polls: useIsFocused() });
  useRefetchOnFocus(hub);

  const header = (
    <TabHeader
      title={t('common:tabs.Pay')}
      right={
        <>
          <IconButton
            icon="qrcode"
            label={t('myQr.title')}
            onPress={() => navigation.navigate(Routes.MyQr)}
          />
          <IconButton
            icon="headset"
            label={t('support')}
            onPress={() => navigation.navigate(Routes.Support)}
          />
        </>
      }
    >
      <WalletCard hub={hub} />
    </TabHeader>
  );
  return (
    <Screen header={header} onRefresh={hub.refetch} savedAt={hub.dataUpdatedAt}>
      <ServiceTiles />
      <DueBills bills={hub.data?.dueBills} />
      <RecentPayees payees={hub.data?.payees} />
      <BandedCard
        divided
        icon="history"
        title={t('recent')}
        action={{
          label: t('common:seeAll'),
          spokenLabel: t('seeAll'),
          onPress: () => navigation.navigate(Routes.Transactions),
        }}
      >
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
      </BandedCard>
    </Screen>
  );
}
