import { keptQty } from '@potli/rules/refunds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Chip, Field, Row, Text } from '../../components';
import { LineRow } from '../../components/shop';
import { Stepper } from '../../components/Stepper';
import { space } from '../../constants/theme';

const REASONS = [
  'damaged',
  'wrongItem',
  'size',
  'quality',
  'notNeeded',
  'other',
];
const MAX_NOTE_LENGTH = 500;

export function LineChoice({ line, qty, onChange }) {
  const { t } = useTranslation('orders');
  const max = keptQty(line);
  return (
    <View>
      <LineRow
        line={{ ...line, qty: max }}
        control="checkbox"
        checked={qty > 0}
        onPress={() => onChange(qty > 0 ? 0 : max)}
      />
      {qty > 0 && max > 1 && (
        <Row spread style={styles.howMany}>
          <Text color="quiet">{t('return.howMany')}</Text>
          <Stepper
            min={1}
            max={max}
            value={qty}
            label={line.title}
            onChange={onChange}
          />
        </Row>
      )}
    </View>
  );
}

export function Reason({ reason, note, onChange }) {
  const { t } = useTranslation('orders');
  return (
    <BandedCard icon="comment-question-outline" title={t('return.why')}>
      <View
        role="radiogroup"
        aria-label={t('return.why')}
        style={styles.reasons}
      >
        {REASONS.map(name => (
          <Chip
            key={name}
            ground="paper"
            label={t(`return.reason.${name}`)}
            selected={name === reason}
            onPress={() => onChange({ reason: name, note })}
          />
        ))}
      </View>
      <Field
        label={t('return.note')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={text => onChange({ reason, note: text })}
      />
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  howMany: { paddingBottom: space.sm },
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
