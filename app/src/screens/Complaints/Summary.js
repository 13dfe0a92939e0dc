import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Amount,
  Card,
  Divider,
  IconButton,
  ListRow,
  Row,
  StatusPill,
  Text,
} from '../../components';
import { TransactionPicture } from '../../components/payment';
import { space } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { formatDate, formatShortDate } from '../../utils/dates';
import { bankPartP, titleOf } from '../../utils/payments';

const PILLS = {
  sending: { tone: 'caution', icon: 'send-clock-outline' },
  open: { tone: 'caution', icon: 'clock-outline' },
  closed: { tone: 'positive', icon: 'check' },
  refused: { tone: 'negative', icon: 'close' },
};

function Fact({ label, value, children }) {
  return (
    Boolean(value) && (
      <Row>
        <Text color="quiet">{label}</Text>
        <Text variant="label" align="right" style={styles.value}>
          {value}
        </Text>
        {children}
      </Row>
    )
  );
}

export function Summary({ complaint, payment }) {
  const { t } = useTranslation('complaints');
  const { status, reason, ref, answerDueOn, isOverdue } = complaint;
  return (
    <Card paper>
      <Row spread wrap>
        <StatusPill label={t(`status.${status}`)} {...PILLS[status]} />
        <Text variant="caption" color="quiet">
          {t('number', complaint)}
        </Text>
      </Row>
      <View>
        <Text role="heading" variant="title">
          {t(`headlines.${isOverdue ? 'overdue' : status}`, {
            date: formatDate(answerDueOn),
          })}
        </Text>
        <ListRow
          left={<TransactionPicture transaction={payment} />}
          title={titleOf(payment)}
          subtitle={`${formatShortDate(payment.createdAt)} · ${payment.source.label}`}
          right={<Amount amountP={bankPartP(payment)} />}
        />
        <Divider />
      </View>
      <Fact label={t('facts.reason')} value={t(`reasons.${reason}`)} />
      <Fact label={t('facts.upiRef')} value={payment.gatewayRef} />
      <Fact label={t('facts.ref')} value={ref}>
        <IconButton
          icon="content-copy"
          variant="plain"
          color="link"
          size={32}
          label={t('facts.copyRef')}
          onPress={() => copyText(ref)}
          style={styles.copy}
        />
      </Fact>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
  copy: { marginVertical: -space.md, marginHorizontal: -space.lg },
});
