import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useFindAccounts, useLinkAccount } from '../../api/bankLinks';
import { accountKind, accountLabel } from '../../utils/payments';
import { formatPhone } from '../../utils/phone';
import { BandedCard, ErrorNotice, ListRow, Notice, Sheet, Text } from '..';
import { BankList } from './BankList';

const unlinked = accounts => accounts.filter(({ isLinked }) => !isLinked);

function FoundAccounts({ bank, accounts, disabled, onChoose }) {
  const { t } = useTranslation('bankAccounts');
  if (unlinked(accounts).length === 0) {
    return (
      <Notice
        message={
          accounts.length
            ? t('link.allLinked', bank)
            : t('link.noAccount', bank)
        }
      />
    );
  }
  return (
    <BandedCard divided icon="bank-outline" title={t('link.whichAccount')}>
      {unlinked(accounts).map(account => (
        <ListRow
          key={account.accountRef}
          title={accountLabel(account)}
          subtitle={accountKind(account)}
          disabled={disabled}
          onPress={() => onChoose(account)}
        />
      ))}
    </BandedCard>
  );
}

/** One tap on a bank links the account there. Only someone with several is asked which. */
export function LinkAccount({ onLinked }) {
  const { t } = useTranslation('bankAccounts');
  const phone = useMe().data?.phone;
  const finding = useFindAccounts();
  const linking = useLinkAccount();
  const link = account =>
    linking.mutate(account, { onSuccess: linked => onLinked(linked) });

  function linkIfOnlyOne(accounts) {
    if (unlinked(accounts).length === 1) {
      link(unlinked(accounts)[0]);
    }
  }

  function find(bank) {
    linking.reset();
    finding.mutate(bank, { onSuccess: linkIfOnlyOne });
  }

  return (
    <>
      {Boolean(phone) && (
        <Text color="quiet">
          {t('link.hint', { phone: formatPhone(phone) })}
        </Text>
      )}
      <ErrorNotice error={finding.error ?? linking.error} />
      {finding.data && unlinked(finding.data).length !== 1 && (
        <FoundAccounts
          bank={finding.variables}
          accounts={finding.data}
          disabled={linking.isPending}
          onChoose={link}
        />
      )}
      <BankList
        busyBank={
          finding.isPending || linking.isPending ? finding.variables : null
        }
        onChoose={find}
      />
    </>
  );
}

export function LinkAccountSheet({ visible, onClose, onLinked = onClose }) {
  const { t } = useTranslation('bankAccounts');
  return (
    <Sheet visible={visible} title={t('link.title')} onClose={onClose}>
      <LinkAccount onLinked={onLinked} />
    </Sheet>
  );
}
