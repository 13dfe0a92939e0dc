import { istDay } from '@potli/rules/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { Band, PagedList } from '..';
import { PanelItem } from '../PanelItem';

const monthOf = row => row && istDay(row.createdAt).slice(0, 7);

function MonthBand({ month }) {
  const { t } = useTranslation('common');
  const [year, number] = month.split('-');
  return (
    <Band
      icon="calendar-month-outline"
      title={`${t(`dates.months.${number - 1}`)} ${year}`}
    />
  );
}

/** A PagedList of rows with a `createdAt`, as one card for each month. */
export function MonthList({ query, empty, above, renderRow }) {
  function renderItem({ item, index }) {
    const month = monthOf(item);
    return (
      <>
        {month !== monthOf(query.data[index - 1]) && (
          <MonthBand month={month} />
        )}
        <PanelItem isLast={month !== monthOf(query.data[index + 1])}>
          {renderRow(item)}
        </PanelItem>
      </>
    );
  }
  return (
    <PagedList
      query={query}
      empty={empty}
      ListHeaderComponent={above && <View style={styles.above}>{above}</View>}
      renderItem={renderItem}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingTop: space.xs },
  above: { paddingTop: space.sm, paddingBottom: space.md },
});
