import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { copyText } from '../../device/clipboard';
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

/**
 * Follows a paid purchase until its partner has answered. `wordsOf(purchase)` gives the banner's
 * `{title, message}`, and `children(purchase)` its details.
 */
export function PurchaseScreen({
  title,
  query,
  wordsOf,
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
        onPress={() => navigation.push('Payment', { id: paymentId })}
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
            <PurchaseBanner status={purchase.status} {...wordsOf(purchase)} />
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
