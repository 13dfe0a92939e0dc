import { MAX_ADDRESS_LENGTHS } from '@potli/rules/address.js';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BandedCard, Chip, FormField, ListRow, Row } from '../../components';
import { PINCODE_MASK } from '../../constants/masks';
import { usePlaceFromPincode } from './usePlaceFromPincode';

export const usualLabels = t => [
  t('labels.home'),
  t('labels.work'),
  t('labels.family'),
];

function AddressField({ form, name, next, ...props }) {
  const { t } = useTranslation('addresses');
  return (
    <FormField
      form={form}
      name={name}
      label={t(`fields.${name}`)}
      maxLength={MAX_ADDRESS_LENGTHS[name]}
      autoCapitalize="words"
      enterKeyHint={next ? 'next' : 'done'}
      onSubmitEditing={next && (() => form.setFocus(next))}
      {...props}
    />
  );
}

export function PlaceFields({ form }) {
  const { t } = useTranslation('addresses');
  const { isUnknown } = usePlaceFromPincode(form);
  return (
    <BandedCard icon="map-marker-outline" title={t('sections.place')}>
      <AddressField
        form={form}
        name="pincode"
        next="line1"
        mask={PINCODE_MASK}
        inputMode="numeric"
        autoComplete="postal-code"
        hint={isUnknown && t('unknownPincode')}
      />
      <Row gap="md" style={styles.pair}>
        <AddressField
          form={form}
          name="city"
          next="state"
          style={styles.half}
        />
        <AddressField
          form={form}
          name="state"
          next="line1"
          style={styles.half}
        />
      </Row>
      <AddressField
        form={form}
        name="line1"
        next="line2"
        autoComplete="street-address"
      />
      <AddressField form={form} name="line2" next="name" />
    </BandedCard>
  );
}

export function RecipientFields({ form }) {
  const { t } = useTranslation('addresses');
  return (
    <BandedCard icon="account-outline" title={t('sections.recipient')}>
      <AddressField form={form} name="name" next="phone" autoComplete="name" />
      <AddressField
        form={form}
        name="phone"
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
      />
    </BandedCard>
  );
}

export function LabelFields({ form }) {
  const { t } = useTranslation('addresses');
  const { control } = form;
  const label = useController({ control, name: 'label' }).field;
  const isDefault = useController({ control, name: 'isDefault' }).field;
  return (
    <BandedCard icon="tag-outline" title={t('sections.label')}>
      <Row wrap>
        {usualLabels(t).map(usual => (
          <Chip
            key={usual}
            label={usual}
            ground="paper"
            selected={label.value === usual}
            onPress={() => label.onChange(usual)}
          />
        ))}
      </Row>
      <AddressField form={form} name="label" />
      <ListRow
        title={t('makeDefault')}
        control="switch"
        checked={isDefault.value}
        onPress={() => isDefault.onChange(!isDefault.value)}
      />
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
