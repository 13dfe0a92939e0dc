import { MAX_MESSAGE_LENGTH, parseMessage } from '@potli/rules/tickets.js';
import { useTranslation } from 'react-i18next';
import { useAskSupportToReopen } from '../../../api/recovery';
import { Button, FormField, Notice } from '../../../components';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useParsedForm } from '../../../hooks/useParsedForm';
import { formatPhone } from '../../../utils/phone';
import { SignInStep } from '../SignInStep';

export function BySupportScreen({ navigation, route }) {
  const { t } = useTranslation('signIn');
  const { phone, recoveryToken } = route.params;
  const form = useParsedForm({ text: parseMessage }, { text: '' });
  const ask = useAskSupportToReopen(recoveryToken);
  useLeaveGuard(form.formState.isDirty && !ask.isSuccess);

  if (ask.isSuccess) {
    return (
      <SignInStep
        title={t('recovery.asked.title')}
        intro={t('recovery.asked.message', { phone: formatPhone(phone) })}
      >
        <Notice tone="positive" title={t('support:numbered', ask.data)} />
        <Button label={t('common:done')} onPress={navigation.popToTop} />
      </SignInStep>
    );
  }
  return (
    <SignInStep
      back
      title={t('recovery.proofs.support.title')}
      intro={t('recovery.ask.message')}
    >
      <FormField
        multiline
        form={form}
        name="text"
        label={t('recovery.ask.label')}
        hint={t('support:new.noSecrets')}
        maxLength={MAX_MESSAGE_LENGTH}
      />
      <Button
        needsNetwork
        label={t('support:new.send')}
        loading={ask.isPending}
        onPress={form.submit(ask.mutateAsync)}
      />
    </SignInStep>
  );
}
