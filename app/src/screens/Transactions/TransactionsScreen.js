import { istDay } from '@potli/rules/time.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransactions } from '../../api/wallet';
import { Band, PagedList, Screen, SearchField } from '../../components';
import { PanelItem } from '../../components/PanelItem';
import { TransactionRow } from '../../components/payment';
import { space } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Filters } from './Filters';
import { daysOf } from './periods';

const MAX_QUERY_LENGTH = 80;

const monthOf = transaction =>
  transaction && istDay(transaction.createdAt).slice(0, 7);

function InMonth({ transaction, above, below }) {
  const { t } = useTranslation('common');
  const month = monthOf(transaction);
  const [year, number] = month.split('-');
  return (
    <>
      {month !== monthOf(above) && (
        <Band
          icon="calendar-month-outline"
          title={`${t(`dates.months.${number - 1}`)} ${year}`}
        />
      )}
      <PanelItem isLast={month !== monthOf(below)}>
        <TransactionRow transaction={transaction} />
      </PanelItem>
    </>
  );
}

export function TransactionsScreen() {
  const { t } = useTranslation('transactions');
  const [filters, setFilters] = useState({});
  const { typed = '', period, ...chosen } = filters;
  const q = useDebounced(typed.trim());
  const history = useTransactions({ ...chosen, ...daysOf(period), q });
  useRefetchOnFocus(history);

  const empty = Object.values(filters).some(Boolean)
    ? {
        icon: 'magnify',
        title: t('noMatch.title'),
        message: t('noMatch.message'),
        action: { label: t('noMatch.action'), onPress: () => setFilters({}) },
      }
    : {
        icon: 'receipt-text-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      };
  return (
    <Screen title={t('title')} scroll={false}>
      <View style={styles.controls}>
        <SearchField
          label={t('search')}
          value={typed}
          onChangeText={text => setFilters({ ...filters, typed: text })}
          maxLength={MAX_QUERY_LENGTH}
        />
        <Filters filters={filters} onChange={setFilters} />
      </View>
      <PagedList
        query={history}
        empty={empty}
        renderItem={({ item, index }) => (
          <InMonth
            transaction={item}
            above={history.data[index - 1]}
            below={history.data[index + 1]}
          />
        )}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: space.xs,
    paddingTop: space.md,
    paddingHorizontal: space.gutter,
  },
  list: { gap: 0, paddingTop: space.xs },
});
