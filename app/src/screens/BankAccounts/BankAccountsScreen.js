import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeLink } from '../../api/bankLinks';
import { usePaymentOptions } from '../../api/payments';
import {
  Button,
  Card,
  Hint,
  ListRow,
  Notice,
  QueryState,
  Screen,
  SkeletonRows,
} from '../../components';
import { LinkAccountSheet } from '../../components/payment';
import { verifyPhone } from '../../hooks/upiSetup';
import { useAccountAction } from '../../hooks/useAccountAction';
import { showToast } from '../../utils/alerts';
import { accountLabel } from '../../utils/payments';
import { AccountCard } from './AccountCard';

export function BankAccountsScreen({ route }) {
  const { t } = useTranslation('bankAccounts');
  const options = usePaymentOptions();
  const action = useAccountAction();
  const [isLinking, setLinking] = useState(
    Boolean(route.params?.startsLinking),
  );
  const links = options.data?.bankLinks;

  function finishLinking(link) {
    setLinking(false);
    showToast(t('link.done', { account: accountLabel(link) }));
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={options.refetch}
      footer={
        links && (
          <Button
            needsNetwork
            icon="plus"
            label={links.length ? t('link.another') : t('link.title')}
            onPress={() => setLinking(true)}
          />
        )
      }
    >
      <QueryState
        query={options}
        skeleton={<SkeletonRows count={1} height={280} />}
        isEmpty={() => links.length === 0}
        empty={{
          icon: 'bank-outline',
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      >
        {({ isBound, bankLinks: [primary] }) => (
          <>
            {!isBound && (
              <Notice
                icon="cellphone-lock"
                title={t('verify.title')}
                message={t('verify.needed')}
                action={{ label: t('verify.action'), onPress: verifyPhone }}
              />
            )}
            {links.map(link => (
              <AccountCard key={link.id} link={link} action={action} />
            ))}
            <Card divided>
              <ListRow
                title={t('mapNumber.title')}
                subtitle={t('mapNumber.hint')}
                control="switch"
                checked={primary.mapsNumber}
                onPress={() =>
                  action.change(() =>
                    changeLink(primary, { mapNumber: !primary.mapsNumber }),
                  )
                }
              />
            </Card>
          </>
        )}
      </QueryState>
      <Hint icon="lock-outline">{t('pinHint')}</Hint>
      <LinkAccountSheet
        visible={isLinking}
        onClose={() => setLinking(false)}
        onLinked={finishLinking}
      />
    </Screen>
  );
}
