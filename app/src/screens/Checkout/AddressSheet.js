import { useTranslation } from 'react-i18next';
import { Button, Card, Sheet } from '../../components';
import { AddressRow } from './AddressRow';

export function AddressSheet({ addresses, delivery }) {
  const { t } = useTranslation('checkout');
  return (
    <Sheet
      visible={delivery.sheet === 'address'}
      title={t('address.title')}
      onClose={delivery.closeSheet}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('addresses:add')}
          onPress={delivery.addAddress}
        />
      }
    >
      <Card divided paper>
        {addresses.map(address => (
          <AddressRow
            key={address.id}
            address={address}
            control="radio"
            checked={address === delivery.address}
            onPress={() => delivery.chooseAddress(address.id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
