import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { swatchOf } from '../../utils/attributes';
import { Disc } from '../Disc';
import { Icon } from '../Icon';

// The green of #RRGGBB carries most of a colour's brightness.
const isPale = hex => parseInt(hex.slice(3, 5), 16) > 0x90;

/** A disc of the colour that `name` stands for. It is decoration: the name is always given too. */
export function Swatch({ name, size, ticked }) {
  const hex = swatchOf(name);
  return (
    <Disc size={size} style={[styles.swatch, { backgroundColor: hex }]}>
      {!hex && <Icon name="palette-outline" size={16} color="quiet" />}
      {hex && ticked && (
        <Icon name="check" size={20} color={isPale(hex) ? 'navy' : 'white'} />
      )}
    </Disc>
  );
}

const styles = StyleSheet.create({
  swatch: { borderWidth: 1, borderColor: colors.edge },
});
