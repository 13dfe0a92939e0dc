import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as Routes from '../../constants/routes.js';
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
import { outcomeWords } from './outcomeWords';
import { PartnerOrderBanner } from './status';

function Reference({ label, value }) {
  const { t } = useTranslation('partnerOrder');
  return (
    <Card paper>
      <Row>
        <View style={styles.fill}>
          <Text variant="caption" color="quiet">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </View>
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
 * Follows a paid order until its partner has answered. The banner's words are the `outcomes`
 * of the feature's `namespace`, and `children(order)` gives the details.
 */
export function PartnerOrderScreen({
  title,
  query,
  namespace,
  referenceLabel,
  onDone,
  children,
}) {
  const { t } = useTranslation('partnerOrder');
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
        {order => (
          <>
            <PartnerOrderBanner
              status={order.status}
              {...outcomeWords(namespace, order)}
            />
            {Boolean(order.partnerRef) && (
              <Reference label={referenceLabel} value={order.partnerRef} />
            )}
            {children(order)}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
