import { StyleSheet } from 'react-native';
import { colors, radii, space, tones } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function StatusPill({ label, tone = 'neutral', icon, style }) {
  const { ink, ground } = tones[tone];
  // The caution ground is too near the panel's to stand without an edge.
  const edge = tone === 'caution' ? 'hairline' : ground;
  return (
    <Row
      gap="xs"
      style={[
        styles.pill,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" weight="medium" color={ink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 24,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
