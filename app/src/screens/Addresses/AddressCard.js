import { formatAddress } from '@potli/rules/address.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteAddress, useMakeDefaultAddress } from '../../api/addresses';
import { BandedCard, LinkButton, ListRow, Row, Text } from '../../components';
import { confirm, showToast } from '../../utils/alerts';
import { formatPhone } from '../../utils/phone';

export function AddressCard({ address, onEdit }) {
  const { t } = useTranslation('addresses');
  const makeDefault = useMakeDefaultAddress();
  const deleteAddress = useDeleteAddress();
  const { label, isDefault } = address;

  const choose = () =>
    makeDefault.mutate(address, {
      onSuccess: () => showToast(t('nowDefault', { label })),
    });

  async function askToDelete() {
    const question = {
      title: t('deleteQuestion', { label }),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      destructive: true,
    };
    if (await confirm(question)) {
      deleteAddress.mutate(address);
    }
  }

  return (
    <BandedCard
      divided
      icon="map-marker-outline"
      title={label}
      note={isDefault && t('default')}
    >
      <ListRow
        title={address.name}
        subtitle={`${formatAddress(address)}, ${address.state}`}
        control="radio"
        checked={isDefault}
        onPress={choose}
      />
      <Row gap="md">
        <Text variant="caption" color="quiet" style={styles.phone}>
          {formatPhone(address.phone)}
        </Text>
        <LinkButton
          label={t('edit')}
          spokenLabel={t('editOne', { label })}
          onPress={onEdit}
        />
        <LinkButton
          label={t('delete')}
          spokenLabel={t('deleteOne', { label })}
          color="negative"
          disabled={deleteAddress.isPending}
          onPress={askToDelete}
        />
      </Row>
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
});
