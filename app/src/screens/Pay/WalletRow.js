import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsPayable } from '../../api/payments';
import {
  Amount,
  Card,
  Icon,
  LinkButton,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { space, type } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useIsOnline';

/** A balance that is not known is never shown as zero. */
function Balance({ hub }) {
  const { t } = useTranslation('pay');
  if (hub.data) {
    return <Amount amountP={hub.data.walletP} />;
  }
  return hub.isFetching ? (
    <Skeleton width={80} height={type.heading.lineHeight} />
  ) : (
    <Text variant="caption" color="quiet">
      {t('wallet.unknown')}
    </Text>
  );
}

export function WalletRow({ hub }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const takesTopUps = useIsPayable('addMoney');
  return (
    <Card paper divided>
      <Row>
        <Touchable
          onPress={() => navigation.navigate(Routes.WalletStatement)}
          style={styles.wallet}
        >
          <Icon name="wallet-outline" />
          <Row wrap style={styles.words}>
            <Text variant="label">{t('payment:methods.wallet')}</Text>
            <Balance hub={hub} />
          </Row>
        </Touchable>
        {takesTopUps && (
          <LinkButton
            label={t('addMoney.title')}
            disabled={!isOnline}
            onPress={() => navigation.navigate(Routes.AddMoney)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  wallet: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  words: { flex: 1, rowGap: 0 },
});
