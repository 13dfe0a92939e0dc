import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useDeletionPlan, useMe } from '../../api/account';
import {
  BandedCard,
  Button,
  ListRow,
  Notice,
  QueryState,
  Screen,
} from '../../components';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { confirm, showToast } from '../../utils/alerts';
import { Obstacles } from './Obstacles';

function Consequences({ plan: { walletP, bankLink } }) {
  const { t } = useTranslation('account');
  const isMember = useMe().data?.isMember;
  const icons = {
    wallet: walletP > 0 && bankLink && 'wallet-outline',
    erased: 'delete-outline',
    returns: 'package-variant-closed',
    membership: isMember && 'crown-outline',
    kept: 'book-open-outline',
    number: 'cellphone',
  };
  const values = { walletP, ...bankLink };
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

function DeleteButton({ isBlocked }) {
  const { t } = useTranslation('account');
  const { mutateAsync, isPending } = useDeleteAccount();

  async function ask() {
    const question = {
      title: t('delete.confirm.title'),
      message: t('delete.confirm.message'),
      confirmLabel: t('delete.confirm.action'),
      destructive: true,
    };
    if ((await confirm(question)) && (await mutateAsync().catch(() => false))) {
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
  const { obstacles = [], payingOutP } = query.data ?? {};
  const isBlocked = obstacles.length > 0;

  return (
    <Screen
      title={t('links.DeleteAccount.title')}
      onRefresh={query.refetch}
      footer={payingOutP === 0 && <DeleteButton isBlocked={isBlocked} />}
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
            {isBlocked && <Obstacles names={obstacles} />}
            <Consequences plan={plan} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
