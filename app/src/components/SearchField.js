import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../constants/theme';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SearchField({
  label,
  value,
  onChangeText,
  onClear = () => onChangeText(''),
  ...props
}) {
  const { t } = useTranslation('common');
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      icon="magnify"
      value={value}
      onChangeText={onChangeText}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      right={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="quiet"
            size={36}
            label={t('clear')}
            onPress={onClear}
          />
        )
      }
      {...props}
    />
  );
}

/** Looks like a search field, and opens the screen that has one. */
export function SearchButton({ label, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name="magnify" color="quiet" />
      <Text color="quiet" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.paper,
  },
  label: { flex: 1 },
});
