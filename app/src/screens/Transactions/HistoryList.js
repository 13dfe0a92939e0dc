import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTransactions } from '../../api/history';
import { Divider, PagedList } from '../../components';
import { TransactionRow } from '../../components/payment';
import { colors, radii, space } from '../../constants/theme';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

/** The transactions that pass `filters`, as one card. `beneath` follows the last of them. */
export function HistoryList({ filters, empty, above, beneath }) {
  const history = useTransactions(filters);
  useRefetchOnFocus(history);
  const list = useRef(null);
  const filterKey = JSON.stringify(filters);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderItem({ item, index }) {
    const isLast = index === history.data.length - 1;
    return (
      <View
        style={[styles.row, index === 0 && styles.first, isLast && styles.last]}
      >
        <TransactionRow transaction={item} />
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <PagedList
      ref={list}
      query={history}
      empty={empty}
      renderItem={renderItem}
      ListHeaderComponent={above}
      {...(!history.hasNextPage && { ListFooterComponent: beneath })}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  row: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
