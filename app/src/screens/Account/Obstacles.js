import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BandedCard, ListRow } from '../../components';
import * as Routes from '../../constants/routes.js';

/** Where each of the server's obstacles can be seen to. */
const PLACES = {
  paymentOpen: { route: Routes.Transactions, icon: 'currency-inr' },
  refundOpen: { route: Routes.Transactions, icon: 'cash-refund' },
  orderOpen: { route: Routes.Orders, icon: 'package-variant-closed' },
  returnOpen: { route: Routes.Orders, icon: 'keyboard-return' },
  claimOpen: { route: Routes.Support, icon: 'headset' },
  rechargeOpen: { route: Routes.Transactions, icon: 'cellphone' },
  billOpen: { route: Routes.Transactions, icon: 'receipt-text-outline' },
  flightOpen: { route: Routes.Trips, icon: 'airplane' },
  membershipRenews: { route: Routes.Membership, icon: 'crown-outline' },
  nowhereToPayOut: { route: Routes.BankAccounts, icon: 'bank-outline' },
};

export function Obstacles({ names }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <BandedCard divided icon="clock-outline" title={t('delete.first')}>
      {names.map(name => {
        // A newer server may name one that this version of the app does not know.
        const { route = Routes.Support, icon = 'headset' } = PLACES[name] ?? {};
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
