import { formatAddress } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components';

export function AddressRow({ address, ...row }) {
  const { t } = useTranslation('checkout');
  return (
    <ListRow
      icon="map-marker-outline"
      title={`${address.label} · ${address.name}`}
      subtitle={formatAddress(address)}
      disabled={address.served === false}
      reason={t('address.notServed', { pincode: address.pincode })}
      {...row}
    />
  );
}
