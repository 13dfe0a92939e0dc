import { formatAddress } from '@potli/rules/address.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';

export function DetailsCard({
  order: { address, buyerName, buyerGstin, paymentId },
}) {
  const { t } = useTranslation('orders');
  const navigation = useNavigation();
  return (
    <Card paper divided>
      <ListRow
        icon="map-marker-outline"
        title={address.name || address.label}
        subtitle={formatAddress(address)}
      />
      {buyerGstin && (
        <ListRow
          icon="domain"
          title={`GSTIN ${buyerGstin}`}
          subtitle={buyerName}
        />
      )}
      {paymentId && (
        <ListRow
          icon="receipt-text-outline"
          title={t('bill.receipt')}
          onPress={() => navigation.navigate(Routes.Payment, { id: paymentId })}
        />
      )}
    </Card>
  );
}
