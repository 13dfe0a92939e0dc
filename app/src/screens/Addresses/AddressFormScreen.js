import { ADDRESS_PARSERS } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useAddresses, useSaveAddress } from '../../api/addresses';
import { Button, QueryState, Screen } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useParsedForm } from '../../hooks/useParsedForm';
import {
  LabelFields,
  PlaceFields,
  RecipientFields,
  usualLabels,
} from './AddressFields';

const BLANK = { pincode: '', city: '', state: '', line1: '', line2: '' };

function AddressForm({ title, address, onSaved }) {
  const { t } = useTranslation('addresses');
  const form = useParsedForm(ADDRESS_PARSERS, address);
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const saveAddress = useSaveAddress();

  const save = form.submit(async values => {
    const saved = await saveAddress.mutateAsync(values);
    allowLeaving();
    onSaved(saved);
  });

  return (
    <Screen
      title={title}
      footer={
        <Button
          needsNetwork
          label={t('save')}
          loading={saveAddress.isPending}
          onPress={save}
        />
      }
    >
      <PlaceFields form={form} />
      <RecipientFields form={form} />
      <LabelFields form={form} />
    </Screen>
  );
}

/** With `returnTo`, that screen gets the saved address as its `addressId`. */
export function AddressFormScreen({ navigation, route }) {
  const { t } = useTranslation('addresses');
  const { id, returnTo } = route.params ?? {};
  const me = useMe();
  const addresses = useAddresses();
  const title = id ? t('editTitle') : t('addTitle');

  const awaited = [me, addresses].find(query => !query.data);
  if (awaited) {
    return (
      <Screen title={title}>
        <QueryState query={awaited} />
      </Screen>
    );
  }

  const isUnused = label =>
    addresses.data.every(saved => saved.label !== label);
  const address = addresses.data.find(saved => saved.id === id) ?? {
    ...BLANK,
    name: me.data.name,
    phone: me.data.phone,
    label: usualLabels(t).find(isUnused) ?? '',
    isDefault: addresses.data.length === 0,
  };
  const leave = saved =>
    returnTo
      ? navigation.popTo(returnTo, { addressId: saved.id }, { merge: true })
      : navigation.goBack();
  return <AddressForm title={title} address={address} onSaved={leave} />;
}
