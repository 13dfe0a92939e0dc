import { useTranslation } from 'react-i18next';
import { accountKind, accountLabel, cardLabel } from '../../utils/payments';
import { Card, ListRow, Sheet } from '..';
import { BankList } from './BankList';
import { LinkAccountSheet } from './LinkAccount';
import { PlanSheet } from './PlanSheet';

function SourceRow({ isDown, ...row }) {
  const { t } = useTranslation('payment');
  return (
    <ListRow
      control="radio"
      disabled={isDown}
      reason={t('errors.isDown')}
      {...row}
    />
  );
}

function AccountSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.payFrom')}>
      <Card paper divided>
        {choice.bankLinks.map(link => (
          <SourceRow
            key={link.id}
            icon="bank-outline"
            title={accountLabel(link)}
            subtitle={accountKind(link)}
            isDown={link.isDown}
            checked={link === choice.bankLink}
            onPress={() => onPick({ bankLinkId: link.id })}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('bankAccounts:link.another')}
          onPress={() => choice.pickIn('link')}
        />
      </Card>
    </Sheet>
  );
}

const LinkSheet = ({ visible, onPick, onClose }) => (
  <LinkAccountSheet
    visible={visible}
    onClose={onClose}
    onLinked={newLink => onPick({ newLink, bankLinkId: newLink.id })}
  />
);

function CardSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.chooseCard')}>
      <Card paper divided>
        {[...choice.cards, undefined].map(card => (
          <SourceRow
            key={card?.id ?? 'new'}
            icon={card ? 'credit-card-outline' : 'plus'}
            title={card ? cardLabel(card) : t('picker.newCard')}
            isDown={card?.isDown}
            checked={card === choice.card}
            onPress={() => onPick({ cardId: card?.id ?? null })}
          />
        ))}
      </Card>
    </Sheet>
  );
}

function BankSheet({ choice, onPick, ...sheet }) {
  const { t } = useTranslation('payment');
  return (
    <Sheet {...sheet} title={t('picker.chooseBank')}>
      <BankList
        banks={choice.banks}
        onChoose={bank => onPick({ bankId: bank.id })}
      />
    </Sheet>
  );
}

const SHEETS = {
  account: AccountSheet,
  link: LinkSheet,
  card: CardSheet,
  plan: PlanSheet,
  bank: BankSheet,
};

/** Whatever a `useMethodChoice` is asking the user at the moment. */
export function ChoiceSheets({ choice }) {
  const { sheet } = choice;
  const Open = SHEETS[sheet?.subject];
  return (
    Open && (
      <Open
        visible
        choice={choice}
        onPick={sheet.answer}
        onClose={() => sheet.answer(null)}
      />
    )
  );
}
