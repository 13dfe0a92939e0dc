import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeatures } from '../../api/features';
import { Row, ServiceTile } from '../../components';
import * as Routes from '../../constants/routes.js';
import { purposeTiles } from '../../utils/purposes';

const ACROSS = 4;
const TRANSFERS = [
  { route: Routes.SendMoney, icon: 'send-outline' },
  { route: Routes.Scan, icon: 'qrcode-scan' },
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
  const services = [...TRANSFERS, ...purposeTiles()].filter(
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
