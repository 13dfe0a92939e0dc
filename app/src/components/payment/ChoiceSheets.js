import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountKind, accountLabel, cardLabel } from '../../utils/payments';
import { Card, Hint, ListRow, Sheet } from '..';
import { AccountActionPage } from './AccountActionPage';
import { BankList } from './BankList';
import { LinkAccount } from './LinkAccount';

function AccountSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  const { bankLinks } = choice.options.data;
  const [isLinking, setLinking] = useState(bankLinks.length === 0);
  return (
    <Sheet
      {...sheet}
      title={isLinking ? t('bankAccounts:link.title') : t('picker.payFrom')}
    >
      {isLinking ? (
        <LinkAccount onLinked={bankLink => onPick({ bankLink })} />
      ) : (
        <Card divided>
          {bankLinks.map(bankLink => (
            <ListRow
              key={bankLink.id}
              icon="bank-outline"
              title={accountLabel(bankLink)}
              subtitle={accountKind(bankLink)}
              control="radio"
              checked={bankLink.id === choice.bankLink.id}
              onPress={() => onPick({ bankLink })}
            />
          ))}
          <ListRow
            icon="plus"
            title={t('bankAccounts:link.another')}
            onPress={() => setLinking(true)}
          />
        </Card>
      )}
    </Sheet>
  );
}

function CardSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.chooseCard')}>
      <Card divided>
        {[...choice.options.data.cards, undefined].map(card => (
          <ListRow
            key={card?.id ?? 'new'}
            icon={card ? 'credit-card-outline' : 'plus'}
            title={card ? cardLabel(card) : t('picker.newCard')}
            control="radio"
            checked={card?.id === choice.card?.id}
            onPress={() => onPick({ cardId: card?.id })}
          />
        ))}
      </Card>
    </Sheet>
  );
}

function PlanSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.choosePlan')}>
      <Card divided>
        {choice.plans.map(plan => (
          <ListRow
            key={plan.months}
            title={t('emi.plan', plan)}
            subtitle={t('emi.cost', { ...plan, rate: plan.yearlyRateBp / 100 })}
            control="radio"
            checked={plan.months === choice.plan?.months}
            onPress={() => onPick({ emiMonths: plan.months })}
          />
        ))}
      </Card>
      <Hint>{t('emi.terms', { amountP: choice.restP })}</Hint>
    </Sheet>
  );
}

function BankSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.chooseBank')}>
      <BankList onChoose={bank => onPick({ bankId: bank.id })} />
    </Sheet>
  );
}

const SHEETS = {
  account: AccountSheet,
  card: CardSheet,
  plan: PlanSheet,
  bank: BankSheet,
};

/** Whatever a `useMethodChoice` is asking the user at the moment. */
export function ChoiceSheets({ choice }) {
  const { sheet, accountAction } = choice;
  const Open = SHEETS[sheet?.subject];
  return (
    <>
      {Open && (
        <Open
          visible
          choice={choice}
          onPick={sheet.answer}
          onClose={() => sheet.answer(null)}
        />
      )}
      <AccountActionPage page={accountAction.page} />
    </>
  );
}
