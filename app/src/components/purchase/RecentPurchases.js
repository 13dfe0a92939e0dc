import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatWhen } from '../../utils/payments';
import { BandedCard, ListRow, QueryState, Text } from '..';
import { PurchasePill } from './status';

const SHOWN = 8;

/** `describe(purchase)` gives a row's `{icon, name, number}`, and a tap opens it on `route`. */
export function RecentPurchases({ title, query, empty, describe, route }) {
  const navigation = useNavigation();
  useRefetchOnFocus(query);

  function rowOf(purchase) {
    const { id, amountP, status, createdAt } = purchase;
    const { icon, name, number } = describe(purchase);
    return (
      <ListRow
        key={id}
        icon={icon}
        iconTile
        title={name}
        subtitle={`${number} · ${formatWhen(createdAt, { withTime: false })}`}
        right={
          <>
            <Text variant="strong">{formatRupees(amountP)}</Text>
            <PurchasePill status={status} />
          </>
        }
        onPress={() => navigation.navigate(route, { id })}
      />
    );
  }

  return (
    <BandedCard divided icon="history" title={title}>
      {query.data?.length ? (
        query.data.slice(0, SHOWN).map(rowOf)
      ) : (
        <QueryState compact query={query} empty={empty} />
      )}
    </BandedCard>
  );
}
