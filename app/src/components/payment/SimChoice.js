import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../constants/theme';
import { ChoiceMark, Icon, Row, Text, Touchable } from '..';

export function SimChoice({ sims, chosen, disabled, onChoose }) {
  const { t } = useTranslation('bankAccounts');
  return (
    <Row role="radiogroup" style={styles.sims}>
      {sims.map(({ id, slot, carrier }) => (
        <Touchable
          key={id}
          role="radio"
          checked={id === chosen.id}
          disabled={disabled}
          onPress={() => onChoose(id)}
          style={[styles.sim, id === chosen.id && styles.chosen]}
        >
          <Row spread style={styles.marks}>
            <Icon name={id === chosen.id ? 'sim' : 'sim-outline'} />
            <ChoiceMark kind="radio" checked={id === chosen.id} />
          </Row>
          <Text variant="strong">{t('verify.sim', { slot })}</Text>
          <Text variant="caption" color="quiet">
            {carrier}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sims: { alignItems: 'stretch', marginVertical: space.sm },
  sim: {
    flex: 1,
    padding: space.sm,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.navy, backgroundColor: colors.canvas },
  marks: { marginBottom: space.xs },
});
