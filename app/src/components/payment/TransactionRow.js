import { isComplaintOpen } from '@potli/rules/complaints.js';
import { PURPOSES } from '@potli/rules/paymentPurposes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as Routes from '../../constants/routes.js';
import { bankPartP, formatWhen, titleOf } from '../../utils/payments';
import { Amount, Avatar, Disc, Icon, ListRow, Text } from '..';

const PICTURE_SIZE = 40;
const ICONS = { refund: 'cash-refund', cashback: 'basket-outline' };
const STANDING_COLORS = {
  pending: 'caution',
  timedOut: 'caution',
  reversing: 'caution',
  complaint: 'caution',
  failed: 'negative',
  reversed: 'negative',
};

function iconOf({ kind, purpose, subject }) {
  if (subject?.isShop) {
    return 'storefront-outline';
  }
  if (subject?.via === 'self') {
    return 'swap-horizontal';
  }
  const isPerson = kind === 'received' || purpose === 'transfer';
  return isPerson
    ? null
    : (ICONS[kind] ?? PURPOSES[purpose]?.icon ?? 'currency-inr');
}

/** Of a transaction or a payment: a person's initials, or else an icon. */
export function TransactionPicture({ transaction }) {
  const icon = iconOf(transaction);
  return icon ? (
    <Disc size={PICTURE_SIZE} color="well">
      <Icon name={icon} size={20} />
    </Disc>
  ) : (
    <Avatar name={transaction.title} size={PICTURE_SIZE} />
  );
}

function standingName({ kind, status, stage, complaintStatus }) {
  if (isComplaintOpen({ status: complaintStatus })) {
    return 'complaint';
  }
  if (status === 'success') {
    return kind === 'payment' ? 'paid' : 'received';
  }
  return kind === 'payment' && stage in STANDING_COLORS ? stage : status;
}

/** Where a transaction stands: its key in `transactions:standing`, and its colour if it needs attention. */
export function standingOf(transaction) {
  const name = standingName(transaction);
  return { name, color: STANDING_COLORS[name] };
}

export function useOpenReceipt({ paymentId, receivedId }) {
  const navigation = useNavigation();
  const id = receivedId ?? paymentId;
  return (
    id &&
    (() =>
      navigation.navigate(receivedId ? Routes.Received : Routes.Payment, {
        id,
      }))
  );
}

export function SignedAmount({ amountP }) {
  return (
    <Amount
      variant="strong"
      sign={amountP > 0 ? '+' : '−'}
      amountP={Math.abs(amountP)}
      color={amountP > 0 ? 'positive' : 'navy'}
    />
  );
}

/** Only money that came in or went out gets a sign. */
function RowAmount({
  transaction: { kind, purpose, subject, status, amountP },
}) {
  if (status !== 'success') {
    return <Amount variant="strong" color="quiet" amountP={amountP} />;
  }
  return purpose === 'addMoney' || subject?.via === 'self' ? (
    <Amount variant="strong" amountP={amountP} />
  ) : (
    <SignedAmount amountP={kind === 'payment' ? -amountP : amountP} />
  );
}

/** A transfer can only be by UPI, so it does not say so. */
function methodWords(t, transaction) {
  const { kind, purpose, walletP } = transaction;
  if (kind === 'received' || purpose === 'transfer') {
    return null;
  }
  const method = t(`payment:methods.${transaction.method}`);
  const restP = bankPartP(transaction);
  return walletP > 0 && restP > 0
    ? t('split', { walletP, method, restP })
    : method;
}

export function TransactionRow({ transaction }) {
  const { t } = useTranslation('transactions');
  const openReceipt = useOpenReceipt(transaction);
  const { name, color } = standingOf(transaction);
  const method = methodWords(t, transaction);
  return (
    <ListRow
      left={<TransactionPicture transaction={transaction} />}
      title={t(`kinds.${transaction.kind}`, { title: titleOf(transaction) })}
      subtitle={
        <>
          {`${formatWhen(transaction.createdAt, { withTime: false })} · `}
          <Text
            variant="caption"
            color={color ?? 'quiet'}
            weight={color && 'medium'}
          >
            {t(`standing.${name}`)}
          </Text>
          {method && ` · ${method}`}
        </>
      }
      numberOfLines={2}
      right={<RowAmount transaction={transaction} />}
      onPress={openReceipt}
    />
  );
}
