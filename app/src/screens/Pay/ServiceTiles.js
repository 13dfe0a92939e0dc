import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../api/features';
import { Row, ServiceTile } from '../../components';
import * as Routes from '../../constants/routes.js';

const ACROSS = 4;
const SERVICES = [
  { route: Routes.SendMoney, icon: 'send-outline' },
  { route: Routes.Scan, icon: 'qrcode-scan' },
  { route: Routes.Recharge, icon: 'cellphone', feature: 'recharge' },
  { route: Routes.Bills, icon: 'receipt-text-outline', feature: 'bills' },
  // It leads to the tickets, which are kept for an airport with no signal.
  {
    route: Routes.FlightSearch,
    icon: 'airplane',
    feature: 'flights',
    needsNetwork: false,
  },
];
// Each of these has another way in, so only as many are shown as fill the last row.
const SHORTCUTS = [
  { route: Routes.BankAccounts, icon: 'bank-outline' },
  { route: Routes.WalletStatement, icon: 'wallet-outline' },
  { route: Routes.SavedCards, icon: 'credit-card-outline' },
];

export function ServiceTiles() {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const features = useFeatures();
  const services = SERVICES.filter(
    ({ feature }) => !feature || features.includes(feature),
  );
  const tiles = [...services, ...SHORTCUTS];
  return Array.from(
    { length: Math.ceil(services.length / ACROSS) },
    (_, row) => (
      <Row key={row}>
        {tiles
          .slice(row * ACROSS, (row + 1) * ACROSS)
          .map(({ route, icon, needsNetwork }) => (
            <ServiceTile
              key={route}
              icon={icon}
              needsNetwork={needsNetwork}
              label={t(`tiles.${route}`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
      </Row>
    ),
  );
}
