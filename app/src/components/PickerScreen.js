import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Screen } from './Screen';
import { SearchField } from './SearchField';

/** A search field pinned above the list that `children(searched)` gives. */
export function PickerScreen({ title, searchLabel, children }) {
  const [typed, setTyped] = useState('');
  const searched = useDeferredValue(typed);
  return (
    <Screen title={title} scroll={false}>
      <SearchField
        label={searchLabel}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      {children(searched)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginTop: space.md,
    marginBottom: space.xs,
    marginHorizontal: space.gutter,
  },
});
