import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** A small centred remark, as under a button. */
export function Hint({ icon, color = 'quiet', children }) {
  return (
    <Row gap="xs" style={styles.hint}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="caption"
        color={color}
        align={icon ? 'left' : 'center'}
        style={styles.text}
      >
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
