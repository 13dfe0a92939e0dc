import { formatAddress } from '@potli/rules/address.js';
import { ListRow } from '../../components';
import { errorMessage } from '../../i18n';

export function AddressRow({ address, ...row }) {
  return (
    <ListRow
      icon="map-marker-outline"
      title={`${address.label} · ${address.name}`}
      subtitle={formatAddress(address)}
      disabled={Boolean(address.refusal)}
      reason={address.refusal && errorMessage(address.refusal)}
      {...row}
    />
  );
}
