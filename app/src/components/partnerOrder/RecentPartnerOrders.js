import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { formatWhen } from '../../utils/payments';
import { BandedCard, ListRow, QueryState, Text } from '..';
import { PartnerOrderPill } from './status';

const SHOWN = 8;

/** `describe(order)` gives a row's `{icon, name, number}`, and a tap opens it on `route`. */
export function RecentPartnerOrders({ title, query, empty, describe, route }) {
  const navigation = useNavigation();
  useRefetchOnFocus(query);

  function rowOf(order) {
    const { id, amountP, status, createdAt } = order;
    const { icon, name, number } = describe(order);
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
            <PartnerOrderPill status={status} />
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
