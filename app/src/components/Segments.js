import { StyleSheet } from 'react-native';
import { Chip } from './Chip';
import { Row } from './Row';

/** One of a few `choices`, side by side across the width. */
export function Segments({ choices, chosen, labelOf, onChoose }) {
  return (
    <Row wrap role="radiogroup">
      {choices.map(choice => (
        <Chip
          key={choice}
          label={labelOf(choice)}
          selected={choice === chosen}
          onPress={() => onChoose(choice)}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1 } });
