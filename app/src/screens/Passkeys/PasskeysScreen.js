import { useTranslation } from 'react-i18next';
import { usePasskeys, useRemovePasskey } from '../../api/passkeys';
import {
  BandedCard,
  Hint,
  ListRow,
  QueryState,
  Screen,
} from '../../components';
import { AddPasskeyButton } from '../../components/AddPasskeyButton';
import { confirm } from '../../utils/alerts';
import { formatFullDate } from '../../utils/dates';

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }) {
  const { t } = useTranslation('passkeys');
  const remove = useRemovePasskey();

  async function ask() {
    const question = {
      title: t('remove.title'),
      message: t('remove.message', { name }),
      confirmLabel: t('remove.action'),
      destructive: true,
    };
    if (await confirm(question)) {
      remove.mutate(id);
    }
  }

  const dates = [
    t('created', { date: formatFullDate(createdAt) }),
    lastUsedAt
      ? t('lastUsed', { date: formatFullDate(lastUsedAt) })
      : t('neverUsed'),
  ];
  return (
    <ListRow
      icon="cellphone-key"
      iconTile
      title={name}
      subtitle={dates.join('\n')}
      action={{
        label: t('remove.action'),
        spokenLabel: t('remove.spoken', { name }),
        disabled: remove.isPending,
        onPress: ask,
      }}
    />
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation('passkeys');
  const query = usePasskeys();
  const empty = {
    icon: 'fingerprint',
    title: t('empty.title'),
    message: t('empty.message'),
  };
  return (
    <Screen
      title={t('title')}
      savedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
      footer={query.data && <AddPasskeyButton />}
    >
      <QueryState query={query} empty={empty}>
        {passkeys => (
          <>
            <BandedCard divided icon="fingerprint" title={t('yours')}>
              {passkeys.map(passkey => (
                <PasskeyRow key={passkey.id} passkey={passkey} />
              ))}
            </BandedCard>
            <Hint>{t('hint')}</Hint>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
