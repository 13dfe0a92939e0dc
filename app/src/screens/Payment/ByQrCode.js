import { TIME_OUT_S } from '@potli/rules/paymentStages.js';
import { addSeconds } from '@potli/rules/time.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Button,
  Card,
  Hint,
  Notice,
  Screen,
  Text,
} from '../../components';
import { QrCode } from '../../components/QrCode';
import { space } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { bankPartP, responseMessage, titleOf } from '../../utils/payments';

export function ByQrCode({ payment, onClose }) {
  const { t } = useTranslation('payment');
  const { nextAction, responseCode, createdAt } = payment;
  return (
    <Screen
      title={t('qr.title')}
      onBack={onClose}
      footer={
        <Button
          needsNetwork
          variant="secondary"
          label={t('otherMethod')}
          onPress={onClose}
        />
      }
    >
      <Card paper style={styles.card}>
        <Text color="quiet" align="center">
          {titleOf(payment)}
        </Text>
        <Amount variant="title" amountP={bankPartP(payment)} />
        <QrCode text={nextAction.upiLink} size={248} label={t('qr.label')} />
        <Text variant="label" align="center">
          {t('qr.how')}
        </Text>
        <Hint icon="timer-sand">
          {t('qr.until', {
            time: formatTime(addSeconds(new Date(createdAt), TIME_OUT_S)),
          })}
        </Hint>
      </Card>
      {responseCode ? (
        <Notice
          title={responseMessage(responseCode)}
          message={t('qr.stillWorks')}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="clock-outline"
          title={t('qr.waiting')}
          message={t('qr.movesOn')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
