import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';
import { space } from '../../constants/theme';
import { Poster } from './Poster';
import { factsOf } from './words';

/** A title in a list. `children` sit at its end. */
export function VideoRow({ video, children }) {
  const navigation = useNavigation();
  return (
    <Card paper style={styles.card}>
      <ListRow
        left={<Poster video={video} width={120} />}
        title={video.title}
        subtitle={factsOf(video)}
        numberOfLines={2}
        chevron={!children}
        onPress={() => navigation.navigate(Routes.Title, { id: video.id })}
        style={styles.row}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 0,
    paddingLeft: space.sm,
    paddingRight: space.xs,
  },
  row: { flex: 1 },
});
