import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  DarkCard,
  Icon,
  LinkButton,
  Row,
  Skeleton,
  Text,
  Touchable,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { colors, sizes, space, type } from '../../constants/theme';
import { copyText } from '../../device/clipboard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { accountLabel } from '../../utils/payments';

/** A balance that is not known is never shown as zero. */
function Balance({ hub }) {
  const { t } = useTranslation('pay');
  if (hub.data) {
    return (
      <Text variant="hero" color="white">
        {formatRupees(hub.data.walletP)}
      </Text>
    );
  }
  return hub.isFetching ? (
    <Skeleton width={140} height={type.hero.lineHeight} color="glass" />
  ) : (
    <Text color="dim">{t('wallet.unknown')}</Text>
  );
}

function UpiLine({ link }) {
  const { t } = useTranslation('bankAccounts');
  const navigation = useNavigation();
  if (!link) {
    return (
      <LinkButton
        icon="bank-plus"
        color="brass"
        label={t('link.title')}
        onPress={() =>
          navigation.navigate(Routes.BankAccounts, { startsLinking: true })
        }
      />
    );
  }
  return (
    <>
      <Touchable
        label={t('copyId', link)}
        onPress={() => copyText(link.vpa)}
        style={styles.detail}
      >
        <Text
          variant="caption"
          weight="medium"
          color="white"
          numberOfLines={1}
          style={styles.shrinks}
        >
          {link.vpa}
        </Text>
        <Icon name="content-copy" size={16} color="brass" />
      </Touchable>
      <Touchable
        onPress={() => navigation.navigate(Routes.BankAccounts)}
        style={styles.detail}
      >
        <Text
          variant="caption"
          color="dim"
          numberOfLines={1}
          style={styles.shrinks}
        >
          {accountLabel(link)}
        </Text>
      </Touchable>
    </>
  );
}

export function WalletCard({ hub }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <DarkCard outlined style={styles.card}>
      <Row wrap>
        <Touchable
          onPress={() => navigation.navigate(Routes.WalletStatement)}
          style={styles.balance}
        >
          <Row>
            <Icon name="wallet-outline" size={18} color="brass" />
            <Text variant="caps" color="brass" style={styles.shrinks}>
              {t('wallet.balance')}
            </Text>
          </Row>
          <Balance hub={hub} />
        </Touchable>
        <Button
          compact
          variant="brass"
          icon="plus"
          label={t('addMoney.title')}
          disabled={!isOnline}
          onPress={() => navigation.navigate(Routes.AddMoney)}
        />
      </Row>
      <Row spread style={styles.foot}>
        {hub.data && <UpiLine link={hub.data.bankLink} />}
      </Row>
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: 0 },
  balance: { flexGrow: 1, gap: space.xs },
  foot: {
    minHeight: sizes.touch,
    borderTopWidth: 1,
    borderColor: colors.glass,
  },
  detail: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  shrinks: { flexShrink: 1 },
});
