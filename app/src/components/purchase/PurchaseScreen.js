import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as Routes from '../../constants/routes.js';
import { copyText } from '../../device/clipboard';
import { formatDateTime } from '../../utils/dates';
import {
  Button,
  Card,
  IconButton,
  QueryState,
  Row,
  Screen,
  SkeletonRows,
  Text,
} from '..';
import { PurchaseBanner } from './status';

function Reference({ label, value }) {
  const { t } = useTranslation('purchase');
  return (
    <Card paper divided>
      <Row>
        <Text color="quiet" style={styles.fill}>
          {label}
        </Text>
        <Text variant="heading" style={styles.reference}>
          {value}
        </Text>
        <IconButton
          icon="content-copy"
          variant="plain"
          color="link"
          size={32}
          label={t('copy', { label })}
          onPress={() => copyText(value)}
        />
      </Row>
    </Card>
  );
}

function Outcome({
  namespace,
  purchase: { status, statusAt, refundP, email },
}) {
  const { t } = useTranslation('purchase');
  const facts = {
    refundP,
    email,
    time: formatDateTime(statusAt),
    context: email ? 'mailed' : undefined,
  };
  return (
    <PurchaseBanner
      status={status}
      title={t(`${namespace}:outcomes.${status}.title`)}
      message={t(`${namespace}:outcomes.${status}.message`, facts)}
    />
  );
}

/**
 * Follows a paid purchase until its partner has answered. The banner's words are the `outcomes`
 * of the feature's `namespace`, and `children(purchase)` gives the details.
 */
export function PurchaseScreen({
  title,
  query,
  namespace,
  referenceLabel,
  onDone,
  children,
}) {
  const { t } = useTranslation('purchase');
  const navigation = useNavigation();
  const paymentId = query.data?.paymentId;
  const footer = paymentId && (
    <Row gap="md">
      <Button
        variant="secondary"
        icon="receipt-text-outline"
        label={t('receipt')}
        onPress={() => navigation.push(Routes.Payment, { id: paymentId })}
        style={styles.fill}
      />
      <Button
        label={t('common:done')}
        onPress={onDone ?? navigation.goBack}
        style={styles.fill}
      />
    </Row>
  );
  return (
    <Screen
      title={title}
      footer={footer}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={3} height={120} />}
      >
        {purchase => (
          <>
            <Outcome namespace={namespace} purchase={purchase} />
            {Boolean(purchase.partnerRef) && (
              <Reference label={referenceLabel} value={purchase.partnerRef} />
            )}
            {children(purchase)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  reference: { maxWidth: '55%' },
});
