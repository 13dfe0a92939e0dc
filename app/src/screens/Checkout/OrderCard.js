import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import { AddressRow } from './AddressRow';
import { AddressSheet } from './AddressSheet';
import { ArrivalRow } from './ArrivalRow';
import { DeliverySheet } from './DeliverySheet';
import { ItemsRow } from './ItemsRow';
import { SlotSheet } from './SlotSheet';

/** What is being bought, where it goes and when, with the sheets that change them. */
export function OrderCard({ page, totals, delivery }) {
  const { t } = useTranslation('checkout');
  const { address, option, slot } = delivery;
  const change = (sheet, spokenLabel) => ({
    label: t('common:change'),
    spokenLabel,
    onPress: () => delivery.openSheet(sheet),
  });
  return (
    <>
      <Card divided paper>
        <ItemsRow totals={totals} />
        {address ? (
          <AddressRow
            address={address}
            action={change('address', t('address.change'))}
          />
        ) : (
          <ListRow
            icon="map-marker-plus-outline"
            title={t('address.none')}
            subtitle={t('address.why')}
            onPress={delivery.addAddress}
          />
        )}
        {!address?.refusal && (
          <ArrivalRow
            option={option}
            slot={slot}
            action={
              delivery.options.length > 1 &&
              change('option', t('options.change'))
            }
          />
        )}
      </Card>
      <AddressSheet addresses={page.addresses} delivery={delivery} />
      <DeliverySheet cart={page.cart} delivery={delivery} />
      {delivery.sheet === 'slot' && page.slots.length > 0 && (
        <SlotSheet page={page} delivery={delivery} />
      )}
    </>
  );
}
