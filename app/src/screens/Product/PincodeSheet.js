import { parsePincode } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { useAddresses } from '../../api/addresses';
import { Button, Chip, FormField, Row, Sheet } from '../../components';
import { PINCODE_MASK } from '../../constants/masks';
import { useParsedForm } from '../../hooks/useParsedForm';

export function PincodeSheet({ onChoose, onClose }) {
  const { t } = useTranslation('product');
  const addresses = useAddresses().data ?? [];
  const form = useParsedForm({ pincode: parsePincode }, { pincode: '' });

  function choose({ pincode }) {
    onChoose(pincode);
    onClose();
  }
  const check = form.submit(choose);

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('delivery.where')}
      footer={
        <Button needsNetwork label={t('delivery.check')} onPress={check} />
      }
    >
      <FormField
        form={form}
        name="pincode"
        label={t('delivery.pincode')}
        mask={PINCODE_MASK}
        inputMode="numeric"
        autoComplete="postal-code"
        onSubmitEditing={check}
      />
      <Row wrap>
        {addresses.map(address => (
          <Chip
            key={address.id}
            label={address.label}
            detail={address.pincode}
            onPress={() => choose(address)}
          />
        ))}
      </Row>
    </Sheet>
  );
}
