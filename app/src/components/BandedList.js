import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Band, QueryState, useBottomSpace } from '.';
import { LongList } from './LongList';
import { PanelItem } from './PanelItem';

/**
 * A BandedCard for any number of rows: only those near the screen are drawn. `band` is a Band's
 * props, `above` comes before it, and with no rows it shows the state of their `query`, or `empty`.
 */
export function BandedList({
  above,
  band,
  rows,
  keyOf,
  renderRow,
  query = { data: rows },
  empty,
}) {
  const paddingBottom = useBottomSpace();
  const list = useRef(null);
  // A search puts its best matches first.
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [rows.length]);
  return (
    <LongList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          {above}
          {band && <Band note={rows.length} {...band} />}
        </View>
      }
      ListEmptyComponent={
        band && (
          <PanelItem isLast>
            <QueryState
              compact
              query={query}
              isEmpty={() => true}
              empty={empty}
            />
          </PanelItem>
        )
      }
      renderItem={({ item, index }) => (
        <PanelItem isLast={index === rows.length - 1}>
          {renderRow(item)}
        </PanelItem>
      )}
      contentContainerStyle={[styles.list, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.sm, paddingHorizontal: space.gutter },
  header: { gap: space.md },
});
