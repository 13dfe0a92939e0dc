import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTransactions } from '../../api/wallet';
import { Hint, Screen, SearchField } from '../../components';
import { MonthList, TransactionRow } from '../../components/payment';
import { space } from '../../constants/theme';
import { useDebounced } from '../../hooks/useDebounced';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { Filters } from './Filters';
import { daysOf } from './periods';

const MAX_QUERY_LENGTH = 80;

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
      <MonthList
        query={history}
        empty={empty}
        renderRow={row => <TransactionRow transaction={row} />}
        above={chosen.type === 'received' && <Hint>{t('otherApps')}</Hint>}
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
});
