import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '../constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BAND_HEIGHT = 36;

/** The charcoal strip alone, to head a long list. `action` is `{label, onPress, spokenLabel}`. */
export function Band({ icon, title, note, action }) {
  return (
    <Row style={styles.band}>
      {icon && <Icon name={icon} size={18} color="brass" />}
      <Text role="heading" variant="caps" color="brass" style={styles.title}>
        {title}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" weight="medium" color="white">
          {note}
        </Text>
      )}
      {action && (
        <Touchable
          label={action.spokenLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="caption" weight="medium" color="white">
            {action.label}
          </Text>
          <Icon name="chevron-right" size={18} color="brass" />
        </Touchable>
      )}
    </Row>
  );
}

export function BandedCard({ divided, style, bodyStyle, children, ...band }) {
  return (
    <View style={style}>
      <Band {...band} />
      <Card divided={divided} style={[styles.body, bodyStyle]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    // Above the panel, which the action's target overlaps.
    zIndex: 1,
    minHeight: BAND_HEIGHT,
    paddingHorizontal: space.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.band,
  },
  title: { flex: 1, paddingVertical: space.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: (BAND_HEIGHT - sizes.touch) / 2,
    marginRight: -space.xs,
  },
  body: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
