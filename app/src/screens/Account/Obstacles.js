import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow } from '../../components';

/** Where each of the server's obstacles can be seen to. */
const PLACES = {
  paymentOpen: { route: 'Transactions', icon: 'currency-inr' },
  refundOpen: { route: 'Transactions', icon: 'cash-refund' },
  orderOpen: { route: 'Orders', icon: 'package-variant-closed' },
  returnOpen: { route: 'Orders', icon: 'keyboard-return' },
  claimOpen: { route: 'Support', icon: 'headset' },
  rechargeOpen: { route: 'Transactions', icon: 'cellphone' },
  billOpen: { route: 'Transactions', icon: 'receipt-text-outline' },
  flightOpen: { route: 'Trips', icon: 'airplane' },
  membershipRenews: { route: 'Membership', icon: 'crown-outline' },
  nowhereToPayOut: { route: 'BankAccounts', icon: 'bank-outline' },
};

export function Obstacles({ names }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <BandedCard divided icon="clock-outline" title={t('delete.first')}>
      {names.map(name => {
        // A newer server may name one that this version of the app does not know.
        const { route = 'Support', icon = 'headset' } = PLACES[name] ?? {};
        const wording = name in PLACES ? name : 'other';
        return (
          <ListRow
            key={name}
            icon={icon}
            title={t(`delete.obstacles.${wording}.title`)}
            subtitle={t(`delete.obstacles.${wording}.detail`)}
            onPress={() => navigation.navigate(route)}
          />
        );
      })}
    </BandedCard>
  );
}
