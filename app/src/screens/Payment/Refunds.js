import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  BandedCard,
  Button,
  ListRow,
  Notice,
  StatusPill,
  Text,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { bankPartP, formatWhen, refusedP } from '../../utils/payments';

const TONES = { landed: 'positive', onItsWay: 'caution', refused: 'negative' };

const stateOf = ({ landedAt, refusedAt }) =>
  (landedAt && 'landed') || (refusedAt ? 'refused' : 'onItsWay');

/** The wallet's part of a refund lands at once, whatever becomes of the bank's. */
const partsOf = refund =>
  [
    { ...refund, to: 'wallet', amountP: refund.walletP, state: 'landed' },
    {
      ...refund,
      to: refund.payoutId ? 'payout' : 'bank',
      amountP: bankPartP(refund),
      state: stateOf(refund),
    },
  ].filter(({ amountP }) => amountP > 0);

export function Refunds({ payment: { refunds, source, method } }) {
  const { t } = useTranslation('payment');
  const names = {
    wallet: t('titles.addMoney'),
    payout: t('refunds.yourAccount'),
    bank: source.label ?? t(`methods.${method}`),
  };
  return (
    <BandedCard divided icon="cash-refund" title={t('refunds.title')}>
      {refunds.flatMap(partsOf).map(part => (
        <ListRow
          key={part.id + part.to}
          title={names[part.to]}
          subtitle={[
            formatWhen(part.createdAt),
            part.to !== 'wallet' && part.bankRef && t('refunds.ref', part),
          ]
            .filter(Boolean)
            .join(' · ')}
          right={
            <>
              <Text variant="strong">{formatRupees(part.amountP)}</Text>
              <StatusPill
                tone={TONES[part.state]}
                label={t(`refunds.${part.state}`)}
              />
            </>
          }
        />
      ))}
    </BandedCard>
  );
}

export function RefusedRefund({ payment }) {
  const { t } = useTranslation('payment');
  const navigation = useNavigation();
  return (
    <>
      <Notice
        title={t('redirect.title')}
        message={t('redirect.why', { amountP: refusedP(payment) })}
      />
      <Button
        variant="brass"
        label={t('redirect.choose')}
        onPress={() =>
          navigation.navigate(Routes.RedirectRefund, { id: payment.id })
        }
      />
    </>
  );
}
