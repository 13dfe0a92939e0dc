import { parseVpa, Refusal } from '@potli/rules';
import { tryParse } from '@potli/rules/tryParse.js';
import { cleanTyped } from '@potli/rules/typedInput.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLink } from '../../api/bankLinks';
import { Button, Chip, FormField, Row, Sheet, Text } from '../../components';
import { space } from '../../constants/theme';
import { onVerifiedPhone } from '../../hooks/upiSetup';
import { useParsedForm } from '../../hooks/useParsedForm';
import { showToast } from '../../utils/alerts';

const BESIDE_HANDLE = { paddingRight: space.md };

/** The handle is the bank's, so only the name is chosen. A whole UPI ID with that handle will do too. */
const parserFor = handle => text => {
  const name = cleanTyped(text).toLowerCase().replace(`@${handle}`, '');
  const { value } = tryParse(parseVpa, `${name}@${handle}`);
  if (!value) {
    throw new Refusal('badUpiName');
  }
  return value;
};

const nameIn = vpa => vpa.split('@')[0];

export function UpiIdSheet({ link, onClose }) {
  const { t } = useTranslation('bankAccounts');
  const [, handle] = link.vpa.split('@');
  const form = useParsedForm(
    { vpa: parserFor(handle) },
    { vpa: nameIn(link.vpa) },
  );
  const [suggestions, setSuggestions] = useState([]);

  const save = form.submit(async ({ vpa }) => {
    try {
      const changed = await onVerifiedPhone(() => changeLink(link, { vpa }));
      if (changed) {
        onClose();
        showToast(t('chooseId.done', changed));
      }
    } catch (error) {
      setSuggestions(error.suggestions ?? []);
      throw Object.assign(error, error.suggestions && { field: 'vpa' });
    }
  });

  return (
    <Sheet
      visible
      title={t('chooseId.title')}
      onClose={onClose}
      footer={
        <Button
          needsNetwork
          label={t('chooseId.save')}
          loading={form.formState.isSubmitting}
          onPress={save}
        />
      }
    >
      <FormField
        form={form}
        name="vpa"
        label={t('upiId')}
        hint={t('chooseId.effect', link)}
        right={<Text color="quiet">@{handle}</Text>}
        boxStyle={BESIDE_HANDLE}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        onSubmitEditing={save}
      />
      {suggestions.length > 0 && (
        <>
          <Text variant="strong">{t('chooseId.free')}</Text>
          <Row wrap>
            {suggestions.map(vpa => (
              <Chip
                key={vpa}
                label={vpa}
                selected={nameIn(vpa) === form.watch('vpa')}
                onPress={() =>
                  form.setValue('vpa', nameIn(vpa), { shouldValidate: true })
                }
              />
            ))}
          </Row>
        </>
      )}
    </Sheet>
  );
}
