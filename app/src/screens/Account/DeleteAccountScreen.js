import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useDeletionPlan, useMe } from '../../api/account';
import {
  BandedCard,
  Button,
  Card,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { unlockPay } from '../../stores/lock';
import { confirm, showToast } from '../../utils/alerts';
import { Obstacles } from './Obstacles';

const NOWHERE = 'nowhereToPayOut';

function Consequences({ plan: { refundP, restP, canPayOut, bankLink } }) {
  const { t } = useTranslation('account');
  const isMember = useMe().data?.isMember;
  const icons = {
    refund: refundP > 0 && 'cash-refund',
    wallet: restP > 0 && canPayOut && bankLink && 'wallet-outline',
    erased: 'delete-outline',
    returns: 'package-variant-closed',
    membership: isMember && 'crown-outline',
    kept: 'book-open-outline',
    number: 'cellphone',
  };
  const values = { refundP, restP, ...bankLink };
  return (
    <BandedCard divided icon="information-outline" title={t('delete.what')}>
      {Object.entries(icons)
        .filter(([, icon]) => icon)
        .map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`delete.effects.${name}.title`, values)}
            subtitle={t(`delete.effects.${name}.detail`, values)}
          />
        ))}
    </BandedCard>
  );
}

function GiveUpRest({ restP, isChosen, onToggle }) {
  const { t } = useTranslation('account');
  return (
    <Card divided>
      <ListRow
        control="checkbox"
        checked={isChosen}
        title={t('delete.giveUp.title', { restP })}
        subtitle={t('delete.giveUp.detail')}
        onPress={onToggle}
      />
    </Card>
  );
}

function DeleteButton({ isBlocked, giveUpP }) {
  const { t } = useTranslation('account');
  const { mutateAsync, isPending } = useDeleteAccount();

  async function ask() {
    const question = {
      title: t('delete.confirm.title'),
      message: t('delete.confirm.message'),
      confirmLabel: t('delete.confirm.action'),
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await unlockPay()) &&
      (await mutateAsync({ giveUpP }).catch(() => false))
    ) {
      showToast(t('errors.accountDeleted'));
    }
  }

  return (
    <Button
      needsNetwork
      variant="danger"
      label={t('delete.action')}
      loading={isPending}
      disabled={isBlocked}
      reason={t('delete.blocked')}
      onPress={ask}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const query = useDeletionPlan();
  useRefetchOnFocus(query);
  const { obstacles = [], payingOutP, restP, canPayOut } = query.data ?? {};
  // The amount that was agreed to, so that a rest which has changed must be agreed to again.
  const [agreedP, setAgreedP] = useState();
  const hasStrandedRest = obstacles.includes(NOWHERE);
  const givesUp = hasStrandedRest && agreedP === restP;
  const toSeeTo = obstacles.filter(
    name => name !== NOWHERE || (canPayOut && !givesUp),
  );
  const isBlocked = toSeeTo.length > 0 || (hasStrandedRest && !givesUp);

  return (
    <Screen
      title={t('links.DeleteAccount.title')}
      onRefresh={query.refetch}
      footer={
        payingOutP === 0 && (
          <DeleteButton
            isBlocked={isBlocked}
            giveUpP={givesUp ? restP : undefined}
          />
        )
      }
    >
      <QueryState query={query}>
        {plan => (
          <>
            {payingOutP > 0 && (
              <Notice
                icon="bank-transfer-in"
                title={t('delete.payingOut.title', { payingOutP })}
                message={t('delete.payingOut.message')}
              />
            )}
            {toSeeTo.length > 0 && <Obstacles names={toSeeTo} />}
            {hasStrandedRest && (
              <GiveUpRest
                restP={restP}
                isChosen={givesUp}
                onToggle={() => setAgreedP(givesUp ? undefined : restP)}
              />
            )}
            <Consequences plan={plan} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
