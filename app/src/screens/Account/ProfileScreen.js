import { parseEmail, parseName } from '@potli/rules';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../../api/account';
import {
  Button,
  Card,
  FormField,
  ListRow,
  QueryState,
  Screen,
} from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { optional, useParsedForm } from '../../hooks/useParsedForm';
import { showToast } from '../../utils/alerts';
import { formatPhone } from '../../utils/phone';

const PARSERS = { name: parseName, email: optional(parseEmail, null) };

function ProfileForm({ user, onSaved }) {
  const { t } = useTranslation('account');
  const form = useParsedForm(PARSERS, {
    name: user.name,
    email: user.email ?? '',
  });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const updateMe = useUpdateMe();

  const save = form.submit(async profile => {
    await updateMe.mutateAsync(profile);
    showToast(t('profile.saved'));
    allowLeaving();
    onSaved();
  });

  return (
    <>
      <Card divided>
        <ListRow
          icon="cellphone"
          title={formatPhone(user.phone)}
          subtitle={t('profile.phone')}
        />
      </Card>
      <FormField
        form={form}
        name="name"
        label={t('profile.name')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormField
        form={form}
        name="email"
        label={t('profile.email')}
        hint={t('profile.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button
        needsNetwork
        label={t('common:save')}
        loading={updateMe.isPending}
        onPress={save}
      />
    </>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('account');
  const me = useMe();
  return (
    <Screen title={t('profile.title')}>
      <QueryState query={me}>
        {user => <ProfileForm user={user} onSaved={navigation.goBack} />}
      </QueryState>
    </Screen>
  );
}
