import { formatRupees } from '@potli/rules';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';

/** A label and its amount, or any other `value`. `signed` puts a plus before a credit. */
export function AmountRow({
  label,
  amountP,
  signed,
  value,
  color,
  total,
  style,
}) {
  const sign = signed && amountP > 0 ? '+' : '';
  return (
    <Row accessible gap="md" style={style}>
      <Text
        variant={total ? 'heading' : 'body'}
        color={total ? 'navy' : 'quiet'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={total ? 'heading' : 'label'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value ?? sign + formatRupees(amountP)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '68%' },
});
