import { rupees } from '@potli/rules/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, Row } from '../../components';

const WHOLE_RUPEES = Array(8).fill(/\d/);

/** The shopper's own limits, for when the bands are too wide. */
export function PriceRange({ draft, onChange }) {
  const { t } = useTranslation('search');
  return (
    <Row gap="md">
      {['minPriceP', 'maxPriceP'].map(limit => (
        <Field
          key={limit}
          label={t(`price.limits.${limit}`)}
          prefix="₹"
          inputMode="numeric"
          mask={WHOLE_RUPEES}
          value={
            draft[limit] ? String(Math.floor(draft[limit] / rupees(1))) : ''
          }
          onChangeText={typed =>
            onChange({ [limit]: rupees(Number(typed)) || undefined })
          }
          style={styles.half}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
