import { parseName } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { useSignOut, useUpdateMe } from '../../api/account';
import { Button, FormField, LinkButton } from '../../components';
import { useParsedForm } from '../../hooks/useParsedForm';
import { openPasskeyOffer } from './passkeyOffer';
import { SignInStep } from './SignInStep';

export function NameScreen() {
  const { t } = useTranslation('signIn');
  const form = useParsedForm({ name: parseName }, { name: '' });
  const updateMe = useUpdateMe();
  const signOut = useSignOut();
  const save = form.submit(async values => {
    await openPasskeyOffer();
    await updateMe.mutateAsync(values);
  });

  return (
    <SignInStep title={t('name.title')} intro={t('name.message')}>
      <FormField
        form={form}
        name="name"
        label={t('name.label')}
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button
        needsNetwork
        label={t('common:continue')}
        loading={updateMe.isPending}
        onPress={save}
      />
      <LinkButton
        label={t('name.otherNumber')}
        disabled={signOut.isPending}
        onPress={signOut.mutate}
      />
    </SignInStep>
  );
}
