import { parseVpa } from '@potli/rules';
import { addressIn } from '@potli/rules/transfers.js';
import { parseUpiNumber } from '@potli/rules/typedInput.js';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Hint, Screen } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useParsedForm } from '../../hooks/useParsedForm';
import { RecentPayees } from './People';

// What is no address gets the refusal of the kind that it looks like.
const parseAddress = text =>
  addressIn(text) ??
  (/^[\d +-]+$/.test(text) ? parseUpiNumber : parseVpa)(text);

export function ToUpiIdScreen({ navigation }) {
  const { t } = useTranslation('sendMoney');
  const form = useParsedForm({ address: parseAddress }, { address: '' });
  const proceed = form.submit(({ address }) =>
    navigation.navigate(Routes.Amount, address),
  );
  const footer = (
    <>
      <Button needsNetwork label={t('common:continue')} onPress={proceed} />
      <Hint>{t('nameFirst')}</Hint>
    </>
  );
  return (
    <Screen title={t('toUpiId.title')} footer={footer}>
      <FormField
        form={form}
        name="address"
        label={t('toUpiId.label')}
        hint={t('hint')}
        icon="at"
        inputMode="email"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={proceed}
      />
      <RecentPayees searched={form.watch('address')} />
    </Screen>
  );
}
