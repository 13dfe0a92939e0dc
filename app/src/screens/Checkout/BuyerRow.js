import { parseName } from '@potli/rules';
import { parseGstin } from '@potli/rules/gstin.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FormField, ListRow, Sheet } from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';

const PARSERS = { buyerGstin: parseGstin, buyerName: parseName };

function BuyerSheet({ lastBuyer, onSave, onClose }) {
  const { t } = useTranslation('checkout');
  const form = useParsedForm(PARSERS, {
    buyerGstin: '',
    buyerName: '',
    ...lastBuyer,
  });
  const save = form.submit(buyer => {
    onSave(buyer);
    onClose();
  });
  return (
    <Sheet
      visible
      title={t('gstin.title')}
      subtitle={t('gstin.why')}
      onClose={onClose}
      footer={<Button label={t('gstin.save')} onPress={save} />}
    >
      <FormField
        form={form}
        name="buyerGstin"
        label={t('gstin.number')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('buyerName')}
      />
      <FormField
        form={form}
        name="buyerName"
        label={t('gstin.name')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

/** The business to invoice, if any. The last order's is filled in, but never used unasked. */
export function BuyerRow({ buyer, lastBuyer, onChange }) {
  const { t } = useTranslation('checkout');
  const [isOpen, setOpen] = useState(false);
  const row = buyer
    ? {
        title: t('gstin.for', buyer),
        subtitle: buyer.buyerGstin,
        action: {
          label: t('coupons:remove'),
          spokenLabel: t('gstin.remove'),
          onPress: () => onChange(null),
        },
      }
    : {
        title: t('gstin.add'),
        subtitle: t('gstin.why'),
        onPress: () => setOpen(true),
      };
  return (
    <>
      <Card divided paper>
        <ListRow icon="file-document-outline" {...row} />
      </Card>
      {isOpen && (
        <BuyerSheet
          lastBuyer={lastBuyer}
          onSave={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
