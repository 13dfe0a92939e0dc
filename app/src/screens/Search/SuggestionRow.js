import { StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row, Text, Touchable } from '../../components';
import { space } from '../../constants/theme';

/** What is still to be typed is in bold. */
export function SuggestionRow({
  icon,
  text,
  typed = text,
  note,
  onPress,
  button,
}) {
  const typedLength = text.toLowerCase().startsWith(typed.toLowerCase())
    ? typed.length
    : 0;
  // Devanagari letters join, so a change of weight inside a word would break it.
  const boldFrom = /[\u0900-\u097f]/.test(text) ? text.length : typedLength;
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        label={note ? `${text}, ${note}` : text}
        onPress={onPress}
        style={styles.choice}
      >
        <Icon name={icon} color="quiet" />
        <View style={styles.words}>
          <Text numberOfLines={1}>
            {text.slice(0, boldFrom)}
            <Text variant="strong">{text.slice(boldFrom)}</Text>
          </Text>
          {note && (
            <Text variant="caption" color="quiet">
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {button && <IconButton variant="plain" color="quiet" {...button} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.md },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
});
