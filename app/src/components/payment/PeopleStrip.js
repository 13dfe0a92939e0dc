import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Avatar, Text, Touchable } from '..';

/** The first name, unless that is an initial or a word such as “The” or “Dr”. */
const shortName = name => name.match(/^\S{4,}/)?.[0] ?? name;

export function PeopleStrip({ people, onPress }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.people}
    >
      {people.map(person => (
        <Touchable
          key={person.vpa}
          accessibilityHint={person.name}
          onPress={() => onPress(person)}
          style={styles.person}
        >
          <Avatar name={person.name} size={52} />
          <Text
            variant="caption"
            weight="medium"
            align="center"
            numberOfLines={1}
            style={styles.name}
          >
            {shortName(person.name)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  people: { gap: space.xs, paddingHorizontal: space.md },
  name: { alignSelf: 'stretch' },
  person: { width: 70, alignItems: 'center', gap: space.xs },
});
