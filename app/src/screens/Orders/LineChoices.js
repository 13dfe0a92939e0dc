import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Row, Text } from '../../components';
import { LineRow } from '../../components/shop';
import { Stepper } from '../../components/Stepper';
import { space } from '../../constants/theme';

/** The `units` chosen from `lines`. They never pass what the lines hold, which can change meanwhile. */
export function useChosenUnits(lines, chosenAtFirst = {}) {
  const [chosen, setChosen] = useState(chosenAtFirst);
  const qtyOf = line => Math.min(chosen[line.productId] ?? 0, line.qty);
  return {
    lines,
    qtyOf,
    units: lines
      .filter(qtyOf)
      .map(line => ({ productId: line.productId, qty: qtyOf(line) })),
    choose: (line, qty) => setChosen({ ...chosen, [line.productId]: qty }),
  };
}

function LineChoice({ line, qty, onChange }) {
  const { t } = useTranslation('orders');
  return (
    <View>
      <LineRow
        line={line}
        control="checkbox"
        checked={qty > 0}
        onPress={() => onChange(qty > 0 ? 0 : line.qty)}
      />
      {qty > 0 && line.qty > 1 && (
        <Row spread style={styles.howMany}>
          <Text color="quiet">{t('return.howMany')}</Text>
          <Stepper
            min={1}
            max={line.qty}
            value={qty}
            label={line.title}
            onChange={onChange}
          />
        </Row>
      )}
    </View>
  );
}

/** `choice` is what `useChosenUnits` gives. */
export const LineChoices = ({ choice: { lines, qtyOf, choose }, ...band }) => (
  <BandedCard divided icon="package-variant" {...band}>
    {lines.map(line => (
      <LineChoice
        key={line.productId}
        line={line}
        qty={qtyOf(line)}
        onChange={qty => choose(line, qty)}
      />
    ))}
  </BandedCard>
);

const styles = StyleSheet.create({
  howMany: { paddingBottom: space.sm },
});
