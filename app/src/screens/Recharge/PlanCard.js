import { formatRupees } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, Row, StatusPill, Text, Touchable } from '../../components';
import { colors } from '../../constants/theme';

export function PlanCard({
  plan: { amountP, validityDays, description },
  onPress,
}) {
  const { t } = useTranslation('recharge');
  const card = (
    <Card paper>
      <Row>
        <Text variant="title" style={styles.price}>
          {formatRupees(amountP)}
        </Text>
        <StatusPill
          icon="calendar-clock-outline"
          label={
            validityDays
              ? t('validity', { count: validityDays })
              : t('noValidity')
          }
          style={styles.validity}
        />
        {onPress && <Icon name="chevron-right" color="quiet" />}
      </Row>
      <Text color="quiet">{description}</Text>
    </Card>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  price: { flexGrow: 1 },
  validity: { flexShrink: 1, backgroundColor: colors.panel },
});
