import { daysOfMonth, istMonth } from '@potli/rules/months.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useMonthTotals, useTransactions } from '../../api/history';
import {
  Card,
  Chip,
  IconButton,
  ListRow,
  QueryState,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import { space } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { HistoryList } from './HistoryList';
import { MonthCard } from './MonthCard';
import { monthName } from './periods';
import { StatementButton } from './StatementButton';

const VIEWS = {
  all: {},
  paid: { direction: 'out', status: 'success' },
  received: { direction: 'in', status: 'success' },
  failed: { status: 'failed' },
  pending: { status: 'pending' },
  refunded: { status: 'refunded' },
};

function ViewChips({ view, onChange }) {
  const { t } = useTranslation('transactions');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {Object.keys(VIEWS).map(name => (
        <Chip
          key={name}
          label={name === 'all' ? t('all') : t(`standing.${name}`)}
          selected={name === view}
          onPress={() => onChange(name)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

export function ByMonth({ onSearch }) {
  const { t } = useTranslation('transactions');
  const totals = useMonthTotals();
  useRefetchOnFocus(totals);
  const [picked, setMonth] = useState(null);
  const [view, setView] = useState('all');
  const month = picked ?? totals.data?.[0].month ?? istMonth(new Date());
  const earlier = totals.data?.find(
    other => other.month < month && other.inP + other.outP > 0,
  );

  const filters = { ...daysOfMonth(month), ...VIEWS[view] };
  const history = useTransactions(filters);
  // When the list has failed too, its message serves for both.
  const showsTotals = Boolean(totals.data || totals.isLoading || history.data);

  const above = (
    <>
      {showsTotals && (
        <QueryState
          compact
          query={totals}
          skeleton={<Skeleton height={176} radius="card" />}
        >
          {months => (
            <MonthCard months={months} month={month} onChange={setMonth} />
          )}
        </QueryState>
      )}
      <ViewChips view={view} onChange={setView} />
    </>
  );
  const beneath = earlier && (
    <Card paper divided>
      <ListRow
        title={<Text variant="strong">{monthName(earlier.month)}</Text>}
        subtitle={t('month.totals', earlier)}
        onPress={() => setMonth(earlier.month)}
      />
    </Card>
  );
  return (
    <Screen
      title={t('title')}
      right={
        <IconButton icon="magnify" label={t('openSearch')} onPress={onSearch} />
      }
      scroll={false}
      savedAt={totals.dataUpdatedAt}
      footer={<StatementButton month={month} />}
    >
      <HistoryList
        filters={filters}
        empty={{
          compact: true,
          icon: 'receipt-text-outline',
          title: t('month.empty', { context: view, month: monthName(month) }),
          action: { label: t('month.searchAll'), onPress: onSearch },
        }}
        above={above}
        beneath={beneath}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  chips: {
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.gutter,
  },
  chip: { minWidth: 60 },
});
