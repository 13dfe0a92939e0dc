import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, Text, Touchable } from '../../components';
import { EACH_STAR } from '../../components/shop';
import { space } from '../../constants/theme';

export function StarPicker({ stars, onChange }) {
  const { t } = useTranslation('product');
  return (
    <Card paper style={styles.picker}>
      <Text variant="heading">{t('rate.question')}</Text>
      <Row gap="xs" role="radiogroup" aria-label={t('rate.question')}>
        {EACH_STAR.map(star => (
          <Touchable
            key={star}
            role="radio"
            label={t('ratings.outOfFive', { rating: star })}
            checked={star === stars}
            onPress={() => onChange(star)}
          >
            <Icon
              name={star <= stars ? 'star' : 'star-outline'}
              size={48}
              color="link"
            />
          </Touchable>
        ))}
      </Row>
      <Text color="quiet">
        {stars ? t(`rate.verdicts.${stars}`) : t('rate.chooseStars')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingVertical: space.xl },
});
