import { useTranslation } from 'react-i18next';
import { usePhones, useSignOutPhone } from '../../api/phones';
import {
  BandedCard,
  Hint,
  ListRow,
  QueryState,
  Screen,
  StatusPill,
} from '../../components';
import { confirm, showToast } from '../../utils/alerts';
import { formatDay, formatShortDate, formatTime } from '../../utils/dates';

const when = time => `${formatDay(time, formatShortDate)}, ${formatTime(time)}`;

function PhoneRow({ phone }) {
  const { t } = useTranslation('account');
  const signOut = useSignOutPhone();
  const name = phone.deviceName || t('phones.unnamed');

  async function ask() {
    const question = {
      title: t('phones.question', { name }),
      message: t('phones.effect'),
      confirmLabel: t('signOut.action'),
      destructive: true,
    };
    if (await confirm(question)) {
      signOut.mutateAsync(phone.id).then(
        () => showToast(t('phones.done', { name })),
        () => {},
      );
    }
  }

  const times = [
    t('phones.signedIn', { when: when(phone.createdAt) }),
    !phone.isCurrent && t('phones.lastUsed', { when: when(phone.lastUsedAt) }),
  ];
  const action = {
    label: t('phones.signOut'),
    spokenLabel: t('phones.spoken', { name }),
    disabled: signOut.isPending,
    onPress: ask,
  };
  return (
    <ListRow
      icon="cellphone"
      title={name}
      subtitle={times.filter(Boolean).join('\n')}
      right={
        phone.isCurrent && (
          <StatusPill tone="positive" label={t('phones.current')} />
        )
      }
      action={!phone.isCurrent && action}
    />
  );
}

export function PhonesScreen() {
  const { t } = useTranslation('account');
  const query = usePhones();
  return (
    <Screen title={t('links.Phones.title')} onRefresh={query.refetch}>
      <QueryState query={query}>
        {phones => (
          <>
            <BandedCard divided icon="cellphone-lock" title={t('phones.yours')}>
              {[...phones]
                .sort((a, b) => b.isCurrent - a.isCurrent)
                .map(phone => (
                  <PhoneRow key={phone.id} phone={phone} />
                ))}
            </BandedCard>
            <Hint>{t('phones.hint')}</Hint>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
