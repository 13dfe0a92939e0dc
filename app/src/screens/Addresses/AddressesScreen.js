import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../api/addresses';
import { Button, QueryState, Screen, SkeletonRows } from '../../components';
import * as Routes from '../../constants/routes.js';
import { AddressCard } from './AddressCard';

export function AddressesScreen({ navigation }) {
  const { t } = useTranslation('addresses');
  const query = useAddresses();
  const add = {
    icon: 'plus',
    label: t('add'),
    needsNetwork: true,
    onPress: () => navigation.navigate(Routes.AddressForm),
  };
  return (
    <Screen
      title={t('title')}
      savedAt={query.dataUpdatedAt}
      footer={query.data?.length > 0 && <Button {...add} />}
    >
      <QueryState
        query={query}
        skeleton={<SkeletonRows count={2} height={168} />}
        empty={{
          icon: 'map-marker-outline',
          title: t('empty.title'),
          message: t('empty.message'),
          action: add,
        }}
      >
        {addresses =>
          addresses.map(address => (
            <AddressCard
              key={address.id}
              address={address}
              onEdit={() =>
                navigation.navigate(Routes.AddressForm, { id: address.id })
              }
            />
          ))
        }
      </QueryState>
    </Screen>
  );
}
