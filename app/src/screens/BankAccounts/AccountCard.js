import { formatRupees } from '@potli/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMakePrimary, useUnlink } from '../../api/bankLinks';
import { BandedCard, IconButton, ListRow, Text } from '../../components';
import { copyText } from '../../device/clipboard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirm, showToast } from '../../utils/alerts';
import { accountKind, accountLabel } from '../../utils/payments';

export function AccountCard({ link, action }) {
  const { t } = useTranslation('bankAccounts');
  const [balanceP, setBalanceP] = useState();
  const makePrimary = useMakePrimary();
  const unlinking = useUnlink();
  const disabled =
    !useIsOnline() ||
    action.isRunning ||
    makePrimary.isPending ||
    unlinking.isPending;

  const checkBalance = async () =>
    setBalanceP((await action.run(link, 'balance'))?.balanceP);

  async function setPin() {
    if (await action.run(link, 'setPin')) {
      showToast(t('pinSet'));
    }
  }

  async function unlink() {
    const question = {
      title: t('unlink.title', { account: accountLabel(link) }),
      message: t('unlink.message', link),
      confirmLabel: t('unlink.action'),
      destructive: true,
    };
    if (await confirm(question)) {
      unlinking.mutate(link.id);
    }
  }

  const tasks = [
    {
      icon: 'currency-inr',
      title: t('checkBalance'),
      right: balanceP !== undefined && (
        <Text variant="strong">{formatRupees(balanceP)}</Text>
      ),
      onPress: link.hasPin && checkBalance,
    },
    {
      icon: 'dialpad',
      title: link.hasPin ? t('resetPin') : t('setPin'),
      subtitle: !link.hasPin && t('needsPin'),
      subtitleColor: 'caution',
      onPress: setPin,
    },
    {
      icon: 'star-outline',
      title: t('makePrimary'),
      onPress: !link.isPrimary && (() => makePrimary.mutate(link.id)),
    },
    { icon: 'link-variant-off', title: t('unlink.action'), onPress: unlink },
  ];
  return (
    <BandedCard
      divided
      icon="bank-outline"
      title={accountLabel(link)}
      note={link.isPrimary && t('primary')}
    >
      <ListRow
        icon="at"
        title={link.vpa}
        subtitle={`${t('upiId')} · ${accountKind(link)}`}
        right={
          <IconButton
            icon="content-copy"
            variant="plain"
            color="link"
            label={t('copyId', link)}
            onPress={() => copyText(link.vpa)}
          />
        }
      />
      {tasks
        .filter(({ onPress }) => onPress)
        .map(task => (
          <ListRow key={task.icon} disabled={disabled} {...task} />
        ))}
    </BandedCard>
  );
}
