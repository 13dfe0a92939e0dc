import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useWalletStatement } from '../../api/wallet';
import {
  Button,
  Card,
  DarkCard,
  ListRow,
  PagedList,
  Screen,
  Text,
} from '../../components';
import { SignedAmount } from '../../components/payment';
import { space } from '../../constants/theme';
import { formatWhen } from '../../utils/payments';

function Entry({
  entry: { reason, title, amountP, balanceP, paymentId, createdAt },
}) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  return (
    <Card divided>
      <ListRow
        icon={amountP > 0 ? 'arrow-bottom-left' : 'arrow-top-right'}
        iconTile
        title={t([`statement.reasons.${reason}`, 'statement.reasons.other'], {
          title,
        })}
        subtitle={formatWhen(createdAt)}
        numberOfLines={2}
        right={
          <>
            <SignedAmount amountP={amountP} />
            <Text variant="caption" color="quiet">
              {t('statement.balanceAfter', { balanceP })}
            </Text>
          </>
        }
        onPress={
          paymentId && (() => navigation.navigate('Payment', { id: paymentId }))
        }
      />
    </Card>
  );
}

export function WalletStatementScreen({ navigation }) {
  const { t } = useTranslation('pay');
  const statement = useWalletStatement();
  const latest = statement.data?.[0];
  return (
    <Screen
      title={t('statement.title')}
      scroll={false}
      footer={
        <Button
          needsNetwork
          icon="plus"
          label={t('addMoney.title')}
          onPress={() => navigation.navigate('AddMoney')}
        />
      }
    >
      <PagedList
        query={statement}
        empty={{
          icon: 'wallet-outline',
          title: t('statement.empty.title'),
          message: t('statement.empty.message'),
        }}
        ListHeaderComponent={
          latest && (
            <DarkCard>
              <Text variant="caps" color="brass">
                {t('wallet.balance')}
              </Text>
              <Text variant="hero" color="white">
                {formatRupees(latest.balanceP)}
              </Text>
            </DarkCard>
          )
        }
        renderItem={({ item }) => <Entry entry={item} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
