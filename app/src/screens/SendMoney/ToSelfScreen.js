import { useTranslation } from 'react-i18next';
import { usePaymentOptions } from '../../api/payments';
import {
  Card,
  ListRow,
  QueryState,
  Screen,
  SectionTitle,
} from '../../components';
import * as Routes from '../../constants/routes.js';
import { accountKind, accountLabel } from '../../utils/payments';

export function ToSelfScreen({ navigation }) {
  const { t } = useTranslation('sendMoney');
  const options = usePaymentOptions();
  const sendTo = ({ id, vpa }) =>
    navigation.navigate(Routes.Amount, {
      vpa,
      bankLinkId: options.data.bankLinks.find(other => other.id !== id).id,
    });
  return (
    <Screen title={t('toSelf.title')}>
      <QueryState
        query={options}
        isEmpty={({ bankLinks }) => bankLinks.length < 2}
        empty={{
          icon: 'swap-horizontal',
          title: t('toSelf.needsTwo.title'),
          message: t('toSelf.needsTwo.message'),
          action: {
            label: t('bankAccounts:link.title'),
            needsNetwork: true,
            onPress: () =>
              navigation.navigate(Routes.BankAccounts, { startsLinking: true }),
          },
        }}
      >
        {({ bankLinks }) => (
          <>
            <SectionTitle title={t('toSelf.which')} />
            <Card paper divided>
              {bankLinks.map(link => (
                <ListRow
                  key={link.id}
                  icon="bank-outline"
                  title={accountLabel(link)}
                  subtitle={accountKind(link)}
                  onPress={() => sendTo(link)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
