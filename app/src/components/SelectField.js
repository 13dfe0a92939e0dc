import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { FieldError } from './Field';
import { ListRow } from './ListRow';
import { Text } from './Text';

/** Looks like a Field, and opens whatever chooses its value. */
export function SelectField({ label, icon, value, error, onPress }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="medium" color="quiet">
        {label}
      </Text>
      <ListRow
        icon={icon}
        title={value}
        spokenLabel={`${label}, ${value}`}
        onPress={onPress}
        style={[styles.box, error && styles.invalid]}
      />
      {Boolean(error) && <FieldError>{error}</FieldError>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  invalid: { borderColor: colors.negative },
});
