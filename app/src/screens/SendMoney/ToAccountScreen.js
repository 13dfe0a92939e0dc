import { accountVpa } from '@potli/rules/transfers.js';
import { parseAccountNumber, parseIfsc } from '@potli/rules/typedInput.js';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Hint, Screen } from '../../components';
import * as Routes from '../../constants/routes.js';
import { useParsedForm } from '../../hooks/useParsedForm';

export function ToAccountScreen({ navigation }) {
  const { t } = useTranslation('sendMoney');
  const form = useParsedForm(
    { account: parseAccountNumber, again: parseAccountNumber, ifsc: parseIfsc },
    { account: '', again: '', ifsc: '' },
  );
  const proceed = form.submit(typed => {
    if (typed.account === typed.again) {
      navigation.navigate(Routes.Amount, { vpa: accountVpa(typed) });
    } else {
      form.setError(
        'again',
        { message: t('toAccount.differs') },
        { shouldFocus: true },
      );
    }
  });
  const footer = (
    <>
      <Button needsNetwork label={t('common:continue')} onPress={proceed} />
      <Hint>{t('nameFirst')}</Hint>
    </>
  );
  return (
    <Screen title={t('toAccount.title')} footer={footer}>
      <FormField
        form={form}
        name="account"
        label={t('toAccount.account')}
        inputMode="numeric"
        autoFocus
      />
      <FormField
        form={form}
        name="again"
        label={t('toAccount.again')}
        inputMode="numeric"
      />
      <FormField
        form={form}
        name="ifsc"
        label={t('toAccount.ifsc')}
        hint={t('toAccount.ifscHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={proceed}
      />
    </Screen>
  );
}
