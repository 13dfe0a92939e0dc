import { RETURN_REASONS } from '@potli/rules/returns.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, Chip, Field } from '../../components';
import { space } from '../../constants/theme';

const MAX_NOTE_LENGTH = 500;

export function ReturnReason({ reason, note, onChange }) {
  const { t } = useTranslation('orders');
  return (
    <BandedCard icon="comment-question-outline" title={t('return.why')}>
      <View
        role="radiogroup"
        aria-label={t('return.why')}
        style={styles.reasons}
      >
        {RETURN_REASONS.map(name => (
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
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
