import { formatRupees } from '@potli/rules';
import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as Routes from '../../constants/routes.js';
import { formatWhen, titleOf } from '../../utils/payments';
import { ListRow, StatusPill, Text } from '..';

const ICONS = {
  refund: 'cash-refund',
  cashback: 'basket-outline',
  received: 'arrow-bottom-left',
};
const TONES = {
  pending: 'caution',
  failed: 'negative',
  refunded: 'neutral',
  timedOut: 'caution',
};

function iconOf({ kind, purpose, stage, isScanned }) {
  if (stage === 'reversed') {
    return 'undo-variant';
  }
  return isScanned
    ? 'storefront-outline'
    : (ICONS[kind] ?? PURPOSES[purpose]?.icon ?? 'currency-inr');
}

export function SignedAmount({ amountP }) {
  return (
    <Text variant="strong" color={amountP > 0 ? 'positive' : 'navy'}>
      {(amountP > 0 ? '+' : '−') + formatRupees(Math.abs(amountP))}
    </Text>
  );
}

/** Only money that has moved gets a sign. Anything else says where it stands. */
function Amount({ transaction: { kind, purpose, status, stage, amountP } }) {
  const { t } = useTranslation('transactions');
  if (status === 'success') {
    const isCredit = kind !== 'payment' || purpose === 'addMoney';
    return <SignedAmount amountP={isCredit ? amountP : -amountP} />;
  }
  const standing = stage === 'timedOut' ? stage : status;
  return (
    <>
      <Text variant="strong">{formatRupees(amountP)}</Text>
      <StatusPill label={t(`status.${standing}`)} tone={TONES[standing]} />
    </>
  );
}

export function TransactionRow({ transaction }) {
  const { t } = useTranslation('transactions');
  const navigation = useNavigation();
  const { kind, stage, method, paymentId, receivedId, createdAt } = transaction;
  const isReturned = stage === 'reversed' || stage === 'reversing';
  const remark = isReturned
    ? t(`returned.${stage}`)
    : t(`payment:methods.${method}`);
  const id = receivedId ?? paymentId;
  const route = receivedId ? Routes.Received : Routes.Payment;
  return (
    <ListRow
      icon={iconOf(transaction)}
      iconTile
      title={t(`kinds.${kind}`, { title: titleOf(transaction) })}
      subtitle={`${formatWhen(createdAt, { withTime: !isReturned })} · ${remark}`}
      numberOfLines={1}
      right={<Amount transaction={transaction} />}
      onPress={id && (() => navigation.navigate(route, { id }))}
    />
  );
}
