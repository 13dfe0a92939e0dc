import { formatRupees } from '@potli/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsPayable } from '../../api/payments';
import { useWalletStatement } from '../../api/wallet';
import { Button, DarkCard, ListRow, Screen, Text } from '../../components';
import { MonthList, SignedAmount } from '../../components/payment';
import * as Routes from '../../constants/routes.js';
import { formatWhen, titleOf } from '../../utils/payments';

function Entry({ entry }) {
  const { t } = useTranslation('pay');
  const navigation = useNavigation();
  const { reason, amountP, balanceP, paymentId, createdAt } = entry;
  return (
    <ListRow
      icon={amountP > 0 ? 'arrow-bottom-left' : 'arrow-top-right'}
      iconTile
      title={t([`statement.reasons.${reason}`, 'statement.reasons.other'], {
        title: titleOf(entry),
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
        paymentId &&
        (() => navigation.navigate(Routes.Payment, { id: paymentId }))
      }
    />
  );
}

export function WalletStatementScreen({ navigation }) {
  const { t } = useTranslation('pay');
  const statement = useWalletStatement();
  const takesTopUps = useIsPayable('addMoney');
  const latest = statement.data?.[0];
  return (
    <Screen
      title={t('statement.title')}
      scroll={false}
      footer={
        takesTopUps && (
          <Button
            needsNetwork
            icon="plus"
            label={t('addMoney.title')}
            onPress={() => navigation.navigate(Routes.AddMoney)}
          />
        )
      }
    >
      <MonthList
        query={statement}
        empty={{
          icon: 'wallet-outline',
          title: t('statement.empty.title'),
          message: t('statement.empty.message'),
        }}
        above={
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
        renderRow={entry => <Entry entry={entry} />}
      />
    </Screen>
  );
}
