import { useTranslation } from 'react-i18next';
import { accountKind, accountLabel } from '../../utils/payments';
import { BandedCard, ListRow, QueryState } from '..';
import { ChoiceSheets } from './ChoiceSheets';

/** The picker for what only UPI can pay: just the account. */
export function PayFromCard({ choice }) {
  const { t } = useTranslation('payment');
  const { bankLink } = choice;
  const onPress = () => choice.pickIn(bankLink ? 'account' : 'link');
  const row = bankLink
    ? {
        title: accountLabel(bankLink),
        subtitle: bankLink.hasPin ? accountKind(bankLink) : t('picker.pinNext'),
        action: {
          label: t('common:change'),
          spokenLabel: t('picker.changeAccount'),
          onPress,
        },
      }
    : {
        title: t('bankAccounts:link.title'),
        subtitle: t('picker.linkOnce'),
        onPress,
      };
  return (
    <>
      <BandedCard divided icon="bank-outline" title={t('picker.payFrom')}>
        <QueryState compact query={choice.options}>
          {() => <ListRow {...row} />}
        </QueryState>
      </BandedCard>
      <ChoiceSheets choice={choice} />
    </>
  );
}
