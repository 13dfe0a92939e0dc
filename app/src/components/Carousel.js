import { FlatList, StyleSheet } from 'react-native';
import { space } from '../constants/theme';

/** A sideways FlatList that runs through the screen's gutters to its edges. */
export function Carousel({ gap = 'md', ...list }) {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={[styles.content, { gap: space[gap] }]}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -space.gutter },
  content: { paddingHorizontal: space.gutter },
});
