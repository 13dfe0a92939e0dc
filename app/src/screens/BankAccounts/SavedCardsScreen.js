import { useTranslation } from 'react-i18next';
import { usePaymentOptions, useRemoveCard } from '../../api/payments';
import { Card, Hint, ListRow, QueryState, Screen } from '../../components';
import { confirm } from '../../utils/alerts';
import { cardLabel } from '../../utils/payments';

function CardRow({ card }) {
  const { t } = useTranslation('bankAccounts');
  const removing = useRemoveCard();
  const spokenLabel = t('cards.removeNamed', { card: cardLabel(card) });

  async function remove() {
    const question = {
      title: `${spokenLabel}?`,
      message: t('cards.removeMessage'),
      confirmLabel: t('cards.remove'),
      destructive: true,
    };
    if (await confirm(question)) {
      removing.mutate(card.id);
    }
  }

  return (
    <ListRow
      icon="credit-card-outline"
      iconTile
      title={cardLabel(card)}
      action={{
        label: t('cards.remove'),
        spokenLabel,
        disabled: removing.isPending,
        onPress: remove,
      }}
    />
  );
}

export function SavedCardsScreen() {
  const { t } = useTranslation('bankAccounts');
  const options = usePaymentOptions();
  return (
    <Screen title={t('cards.title')} onRefresh={options.refetch}>
      <QueryState
        query={options}
        isEmpty={({ cards }) => cards.length === 0}
        empty={{
          icon: 'credit-card-outline',
          title: t('cards.empty.title'),
          message: t('cards.empty.message'),
        }}
      >
        {({ cards }) => (
          <Card divided>
            {cards.map(card => (
              <CardRow key={card.id} card={card} />
            ))}
          </Card>
        )}
      </QueryState>
      <Hint icon="lock-outline">{t('payment:picker.saveCardHint')}</Hint>
    </Screen>
  );
}
