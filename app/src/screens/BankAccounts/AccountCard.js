import { formatRupees } from '@potli/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { makePrimary, useUnlink } from '../../api/bankLinks';
import { BandedCard, IconButton, ListRow, Text } from '../../components';
import { colors } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { setUpiPin } from '../../hooks/upiSetup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { confirm, showToast } from '../../utils/alerts';
import { accountKind, accountLabel } from '../../utils/payments';
import { UpiIdSheet } from './UpiIdSheet';

/** Spins until its `onPress` has finished, since a bank can take many seconds. */
function TaskRow({ right, onPress, ...row }) {
  const [isBusy, setBusy] = useState(false);
  async function press() {
    setBusy(true);
    await onPress();
    setBusy(false);
  }
  return (
    <ListRow
      {...row}
      right={
        isBusy && row.disabled ? (
          <ActivityIndicator aria-hidden color={colors.navy} />
        ) : (
          right
        )
      }
      onPress={press}
    />
  );
}

export function AccountCard({ link, action }) {
  const { t } = useTranslation('bankAccounts');
  const [balanceP, setBalanceP] = useState();
  const [isChoosingId, setChoosingId] = useState(false);
  const unlinking = useUnlink();
  const disabled = !useIsOnline() || action.isRunning || unlinking.isPending;

  const checkBalance = async () =>
    setBalanceP((await action.run(link, 'balance'))?.balanceP);

  async function setPin() {
    if (await setUpiPin(link.id)) {
      showToast(t('pinSet'));
    }
  }

  async function changePin() {
    if (await action.run(link, 'changePin')) {
      showToast(t('pinChanged'));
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
      title: t('changePin'),
      onPress: link.hasPin && changePin,
    },
    {
      icon: 'lock-reset',
      title: link.hasPin ? t('resetPin') : t('setPin'),
      subtitle: !link.hasPin && t('needsPin'),
      subtitleColor: 'caution',
      onPress: setPin,
    },
    {
      icon: 'pencil-outline',
      title: t('chooseId.title'),
      onPress: () => setChoosingId(true),
    },
    {
      icon: 'star-outline',
      title: t('makePrimary'),
      onPress:
        !link.isPrimary && (() => action.change(() => makePrimary(link))),
    },
    { icon: 'link-variant-off', title: t('unlink.action'), onPress: unlink },
  ];
  return (
    <>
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
            <TaskRow key={task.icon} disabled={disabled} {...task} />
          ))}
      </BandedCard>
      {isChoosingId && (
        <UpiIdSheet link={link} onClose={() => setChoosingId(false)} />
      )}
    </>
  );
}
