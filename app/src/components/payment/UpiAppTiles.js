import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { upiAppName } from '../../utils/payments';
import { Disc, Icon, Row, Text, Touchable } from '..';

// In place of their logos, which are their owners' trade marks.
const LETTERS = { phonepe: 'PP', gpay: 'GP', paytm: 'PT', bhim: 'BH' };

export function UpiAppTiles({ ids, chosenId, onChoose }) {
  return (
    <Row style={styles.tiles}>
      {ids.map(id => (
        <Touchable
          key={id}
          role="radio"
          label={upiAppName(id)}
          checked={id === chosenId}
          onPress={() => onChoose(id)}
          style={[styles.tile, id === chosenId && styles.chosen]}
        >
          <Disc size={44} color="well">
            <Text variant="strong" allowFontScaling={false}>
              {LETTERS[id]}
            </Text>
            {id === chosenId && (
              <Disc size={18} color="navy" style={styles.tick}>
                <Icon name="check-bold" size={12} color="brass" />
              </Disc>
            )}
          </Disc>
          <Text variant="caption" weight="medium" align="center">
            {upiAppName(id)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: {
    alignItems: 'stretch',
    gap: 0,
    marginHorizontal: -space.sm,
    paddingVertical: space.sm,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '34%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.navy, backgroundColor: colors.canvas },
  tick: { position: 'absolute', top: -space.xs, right: -space.xs },
});
