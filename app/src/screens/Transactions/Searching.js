import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, Screen, SearchField } from '../../components';
import { space } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useDebounced } from '../../hooks/useDebounced';
import { Filters } from './Filters';
import { HistoryList } from './HistoryList';
import { daysOf } from './periods';

const MAX_QUERY_LENGTH = 80;

/** The whole history, searched and filtered. */
export function Searching({ onClose }) {
  const { t } = useTranslation('transactions');
  const [filters, setFilters] = useState({});
  const { typed = '', period, ...chosen } = filters;
  const q = useDebounced(typed.trim());
  useBackButton(onClose, useIsFocused());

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
  const header = (
    <Header onBack={onClose}>
      <SearchField
        autoFocus
        label={t('search')}
        value={typed}
        onChangeText={text => setFilters({ ...filters, typed: text })}
        maxLength={MAX_QUERY_LENGTH}
      />
    </Header>
  );
  return (
    <Screen header={header} scroll={false}>
      <View style={styles.filters}>
        <Filters filters={filters} onChange={setFilters} />
      </View>
      <HistoryList
        filters={{ ...chosen, ...daysOf(period), q }}
        empty={empty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm, paddingHorizontal: space.gutter },
});
