import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  Amount,
  Card,
  Disc,
  Icon,
  LinkButton,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
} from '../../components';
import { OfflineBanner } from '../../components/OfflineBanner';
import * as Routes from '../../constants/routes.js';
import { colors, radii, space } from '../../constants/theme';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { accountKind, accountLabel } from '../../utils/payments';
import { ScanCard } from './ScanCard';

const WAYS = {
  [Routes.SendMoney]: 'account-outline',
  [Routes.ToUpiId]: 'at',
  [Routes.ToAccount]: 'bank-outline',
  [Routes.ToSelf]: 'swap-horizontal',
};

function Way({ icon, label, isBusy, onPress }) {
  const isOnline = useIsOnline();
  return (
    <Touchable
      label={label.replace('\n', ' ')}
      disabled={!isOnline || isBusy}
      onPress={onPress}
      style={styles.way}
    >
      <Disc size={48} color="glass" style={styles.disc}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brass} />
        ) : (
          <Icon name={icon} color={isOnline ? 'brass' : 'dim'} />
        )}
      </Disc>
      <Text
        variant="caption"
        weight="medium"
        color={isOnline ? 'white' : 'dim'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function CheckBalance({ link }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const { run, isRunning } = useAccountAction();
  const [result, setResult] = useState(null);

  function openAccounts() {
    setResult(null);
    navigation.navigate(Routes.BankAccounts);
  }

  return (
    <>
      <Way
        icon="currency-inr"
        label={t('ways.balance')}
        isBusy={isRunning}
        onPress={
          link ? () => run(link, 'balance').then(setResult) : openAccounts
        }
      />
      {link && result && (
        <Sheet
          visible
          title={t('balance.title')}
          onClose={() => setResult(null)}
        >
          <Card paper>
            <ListRow
              icon="bank-outline"
              title={accountLabel(link)}
              subtitle={accountKind(link)}
            />
            <Amount variant="title" amountP={result.balanceP} />
          </Card>
          <LinkButton label={t('balance.allAccounts')} onPress={openAccounts} />
        </Sheet>
      )}
    </>
  );
}

/** The rest of the hub's header. It scrolls away, since it would fill half of a small phone. */
export function WaysToPay({ hasUpi, link, savedAt }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <View style={styles.edgeToEdge}>
      <View style={styles.ground}>
        {hasUpi && (
          <>
            <ScanCard />
            <Row style={styles.ways}>
              {Object.entries(WAYS).map(([route, icon]) => (
                <Way
                  key={route}
                  icon={icon}
                  label={t(`ways.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
              <CheckBalance link={link} />
            </Row>
          </>
        )}
      </View>
      <OfflineBanner savedAt={savedAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginTop: -space.md, marginHorizontal: -space.gutter },
  ground: {
    gap: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    paddingHorizontal: space.gutter,
    borderBottomLeftRadius: radii.tabHeader,
    borderBottomRightRadius: radii.tabHeader,
    backgroundColor: colors.navy,
  },
  ways: { gap: 0, alignItems: 'flex-start', marginHorizontal: -space.sm },
  way: { flex: 1, alignItems: 'center', gap: space.xs },
  disc: { borderWidth: 1, borderColor: colors.hairline },
});
