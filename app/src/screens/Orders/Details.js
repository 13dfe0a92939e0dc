import { formatAddress } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, ListRow } from '../../components';
import { LineRow } from '../../components/shop';
import * as Routes from '../../constants/routes.js';

export function Details({ order, goTo }) {
  const { t } = useTranslation('orders');
  const { lines, address, paymentId, deliveryFeeP } = order;
  return (
    <>
      <Card divided>
        {lines.map(line => (
          <LineRow
            key={line.productId}
            line={line}
            onPress={() => goTo(Routes.Product, line.productId)}
          />
        ))}
      </Card>
      <Card>
        <AmountRow label={t('bill.goods')} amountP={order.subtotalP} />
        <AmountRow
          label={t('bill.delivery')}
          amountP={deliveryFeeP}
          value={deliveryFeeP === 0 ? t('bill.free') : undefined}
        />
        <AmountRow total label={t('bill.total')} amountP={order.totalP} />
      </Card>
      <Card divided>
        <ListRow
          icon="map-marker-outline"
          title={address.name || address.label}
          subtitle={formatAddress(address)}
        />
        {paymentId && (
          <ListRow
            icon="receipt-text-outline"
            title={t('bill.receipt')}
            onPress={() => goTo(Routes.Payment, paymentId)}
          />
        )}
      </Card>
    </>
  );
}
