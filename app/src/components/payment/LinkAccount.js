import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useBanks, useFindAccounts, useLinkAccount } from '../../api/bankLinks';
import { usePaymentOptions } from '../../api/payments';
import { verifyPhone } from '../../hooks/upiSetup';
import { showError } from '../../utils/alerts';
import { accountKind, accountLabel } from '../../utils/payments';
import { formatPhone } from '../../utils/phone';
import {
  BandedCard,
  ErrorNotice,
  ListRow,
  Notice,
  QueryState,
  Sheet,
  Text,
} from '..';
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
function LinkAccount({ isFirst, onLinked }) {
  const { t } = useTranslation('bankAccounts');
  const phone = useMe().data?.phone;
  const finding = useFindAccounts();
  const linking = useLinkAccount();
  const banks = useBanks();
  const [mapNumber, setMapNumber] = useState(true);
  const link = ({ accountRef }) =>
    linking.mutate(
      { accountRef, ...(isFirst && { mapNumber }) },
      { onSuccess: linked => onLinked(linked) },
    );
  const isBusy = finding.isPending || linking.isPending;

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
      {isFirst && (
        <ListRow
          title={t('mapNumber.title')}
          subtitle={t('mapNumber.hint')}
          control="checkbox"
          checked={mapNumber}
          onPress={() => isBusy || setMapNumber(!mapNumber)}
        />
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
      <QueryState compact query={banks}>
        {all => (
          <BankList
            banks={all}
            busyBank={isBusy ? finding.variables : null}
            onChoose={find}
          />
        )}
      </QueryState>
    </>
  );
}

function VerifyFirst({ onGiveUp }) {
  const giveUp = useEffectEvent(onGiveUp);
  useEffect(() => {
    verifyPhone('link')
      .catch(showError)
      .then(isVerified => isVerified || giveUp());
  }, []);
  return null;
}

function OnVerifiedPhone({ onClose, onLinked }) {
  const { t } = useTranslation('bankAccounts');
  const options = usePaymentOptions().data;
  return options?.isBound ? (
    <Sheet visible title={t('link.title')} onClose={onClose}>
      <LinkAccount
        isFirst={options.bankLinks.length === 0}
        onLinked={onLinked}
      />
    </Sheet>
  ) : (
    <VerifyFirst onGiveUp={onClose} />
  );
}

/** On a phone that is not verified, that comes before the sheet. */
export const LinkAccountSheet = ({ visible, onClose, onLinked = onClose }) =>
  visible && <OnVerifiedPhone onClose={onClose} onLinked={onLinked} />;
